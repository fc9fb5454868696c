import { clsx } from "clsx"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { MAX_CHROME_FONT_SCALE, TYPE_SCALE } from "theme/typography"
import type { VisitEntry } from "../useVisitEntries"

const VERTICAL_PADDING = 12
const MAX_TITLE_LINE_COUNT = 4

interface VisitBlockProps {
  entry: VisitEntry
  frame: { top: number; left: number; width: number; height: number }
  textScale: number
}

export function VisitBlock({ entry, frame, textScale }: VisitBlockProps) {
  const { appointment, statusKey, status, isPending } = entry
  const lineCount = Math.floor(
    (frame.height - VERTICAL_PADDING) /
      (TYPE_SCALE.label.lineHeight * textScale)
  )
  const detailLineCount = lineCount > 3 ? 2 : 1
  const isRoutine = statusKey === "planned" && !isPending

  return (
    <Touchable
      {...entry.pressProps}
      className={clsx(
        "absolute overflow-hidden rounded-lg border px-1.5 py-[5px]",
        statusKey === "clash" ? "border-accent" : "border-accent/0"
      )}
      style={{ ...frame, backgroundColor: entry.tint }}
    >
      <Text
        variant="caption"
        weight="bold"
        numberOfLines={Math.min(
          lineCount - detailLineCount,
          MAX_TITLE_LINE_COUNT
        )}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {entry.title}
      </Text>
      <Text
        variant="caption"
        tone={isRoutine ? "primary" : status.tone}
        numberOfLines={detailLineCount}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {isRoutine ? appointment.request.address?.city : status.text}
      </Text>
    </Touchable>
  )
}
