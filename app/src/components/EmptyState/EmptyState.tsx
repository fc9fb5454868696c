import { clsx } from "clsx"
import { Button, type ButtonAction } from "components/Button/Button"
import { Picture, type PictureName } from "components/Picture/Picture"
import { Text } from "components/Text/Text"
import { useWindowDimensions, View } from "react-native"

/** In a shorter window, measured at the text's scale, the full size would hide the action. */
const MIN_REGULAR_WINDOW_HEIGHT = 640

interface EmptyStateProps {
  picture: PictureName
  title: string
  /** What to do next. */
  message?: string
  action?: ButtonAction
  /** For a section of a screen rather than a whole one. */
  isCompact?: boolean
}

export function EmptyState({
  picture,
  title,
  message,
  action,
  isCompact: isSection = false,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions()
  const isCompact = isSection || height / fontScale < MIN_REGULAR_WINDOW_HEIGHT

  return (
    <View
      className={clsx(
        "items-center justify-center gap-1.5 px-6",
        isCompact ? "py-4" : "py-16",
        !isSection && "grow"
      )}
    >
      <Picture name={picture} height={isCompact ? 84 : 132} />
      <Text
        role="heading"
        variant={isCompact ? "header" : "section"}
        className="pt-2 text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text
          variant={isCompact ? "compact" : "body"}
          tone="secondary"
          className="max-w-[300px] text-center"
        >
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-48 max-w-full" {...action} />}
    </View>
  )
}
