import { clsx } from "clsx"
import { NOTICE_APPEARANCES } from "components/Banner/Banner"
import { Icon } from "components/Icon/Icon"
import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SHADOWS } from "theme/shadows"
import type { ToastOptions } from "./ToastContext"

export function Toast({
  title,
  body,
  onPress,
  tone = onPress ? "active" : "good",
  icon = NOTICE_APPEARANCES[tone].icon,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }) {
  const { t } = useTranslation()
  const content = (
    <View className="shrink flex-row items-center gap-3 p-3">
      <View
        className={clsx(
          "rounded-full p-1.5",
          NOTICE_APPEARANCES[tone].className
        )}
      >
        <Icon icon={icon} tone={tone} size={18} />
      </View>
      <View className="shrink">
        <Text variant="compact" weight="semibold">
          {title}
        </Text>
        {body ? (
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </View>
    </View>
  )

  return (
    <View
      role="status"
      className="flex-row items-center rounded-card border border-hairline bg-surface"
      style={SHADOWS.floating}
    >
      {onPress ? (
        <>
          <Touchable
            className="flex-1"
            onPress={() => {
              onDismiss()
              onPress()
            }}
          >
            {content}
          </Touchable>
          <IconButton
            icon={X}
            tone="secondary"
            size={18}
            label={t("actions.dismiss")}
            onPress={onDismiss}
          />
        </>
      ) : (
        content
      )}
    </View>
  )
}
