import { clsx } from "clsx"
import { CountBadge } from "components/CountBadge/CountBadge"
import { Icon } from "components/Icon/Icon"
import { StatusLine, type Status } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface ListRowProps {
  leading: ReactNode
  title: string
  detail: string
  /** One line of the latest message. */
  preview?: string
  status?: Status
  onPress: () => void
  /** Shown beside the title, in place of the chevron. */
  age?: string
  unreadCount?: number
  isHighlighted?: boolean
}

export function ListRow({
  leading,
  title,
  detail,
  preview,
  status,
  onPress,
  age,
  unreadCount = 0,
  isHighlighted = false,
}: ListRowProps) {
  const { t } = useTranslation("requests")
  const unreadLabel = unreadCount > 0 && t("unread", { count: unreadCount })
  return (
    <Touchable
      aria-label={[title, detail, preview, status?.text, age, unreadLabel]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onPress()}
      className={clsx(
        "px-4",
        isHighlighted ? "bg-accent-tint" : "bg-accent-tint/0"
      )}
    >
      <View className="flex-row items-center gap-3 border-b border-hairline py-3">
        {leading}
        <View className="flex-1 gap-px">
          <View className="flex-row items-baseline gap-2">
            <Text variant="title" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            {age ? (
              <Text
                variant="detail"
                tone={isHighlighted ? "accent" : "secondary"}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {age}
              </Text>
            ) : null}
          </View>
          <View className="flex-row items-center gap-2">
            <View className="flex-1 gap-px">
              <Text variant="detail" tone="secondary" numberOfLines={2}>
                {detail}
              </Text>
              {preview ? (
                <Text
                  variant="compact"
                  tone={unreadCount > 0 ? "primary" : "secondary"}
                  weight={unreadCount > 0 ? "semibold" : "medium"}
                  numberOfLines={1}
                >
                  {preview}
                </Text>
              ) : null}
              {status && <StatusLine {...status} />}
            </View>
            {age ? <CountBadge count={unreadCount} /> : null}
          </View>
        </View>
        {age ? null : (
          <View className="flex-row items-center gap-1">
            <CountBadge count={unreadCount} />
            <Icon icon={ChevronRight} tone="accent" size={18} />
          </View>
        )}
      </View>
    </Touchable>
  )
}
