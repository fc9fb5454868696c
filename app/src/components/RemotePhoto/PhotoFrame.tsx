import { clsx } from "clsx"
import { Icon } from "components/Icon/Icon"
import ImageOff from "lucide-react-native/icons/image-off"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Image, StyleSheet, View } from "react-native"

export interface PhotoFrameProps {
  /** The accessible name. Leave it out inside a control that has its own. */
  label?: string
  /** Sizes and rounds the frame. */
  className: string
  resizeMode?: "cover" | "contain"
  children?: ReactNode
}

/** `uri` is undefined while the photo loads, and null when it is not available. */
export function PhotoFrame({
  uri,
  label,
  className,
  resizeMode = "cover",
  children,
}: PhotoFrameProps & { uri: string | null | undefined }) {
  const { t } = useTranslation("sync")
  return (
    <View
      className={clsx(
        "items-center justify-center overflow-hidden",
        resizeMode === "cover" && "bg-fill-strong",
        className
      )}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod={resizeMode === "cover" ? "resize" : "auto"}
          accessible={label !== undefined}
          aria-label={label}
          aria-hidden={label === undefined}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <View accessible role="img" aria-label={t("photo.unavailable")}>
          <Icon icon={ImageOff} tone="secondary" />
        </View>
      )}
      {children}
    </View>
  )
}
