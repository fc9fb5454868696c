import { clsx } from "clsx"
import { Icon } from "components/Icon/Icon"
import { IconButton } from "components/IconButton/IconButton"
import { Input } from "components/Input/Input"
import { LIMITS } from "@fusewell/contract"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string
  placeholder?: string
  value: string
  onChangeText: (text: string) => void
  /** One `IconButton`, such as a filter. */
  trailing?: ReactNode
  className?: string
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  trailing,
  className,
}: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <View
      className={clsx(
        "flex-row items-center rounded-full bg-fill pl-4 pr-1",
        className
      )}
    >
      <Icon icon={Search} tone="secondary" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        size="body"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={LIMITS.searchQuery.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 flex-1 px-2.5 py-2"
      />
      {value !== "" && (
        <IconButton
          icon={X}
          tone="secondary"
          size={18}
          label={t("actions.clear")}
          onPress={() => onChangeText("")}
        />
      )}
      {trailing}
    </View>
  )
}
