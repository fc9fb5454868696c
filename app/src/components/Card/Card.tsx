import { clsx } from "clsx"
import { View, type ViewProps } from "react-native"

interface CardProps extends ViewProps {
  /** Drops the vertical padding, for rows that bring their own. */
  hasRows?: boolean
}

export function Card({ hasRows = false, className, ...viewProps }: CardProps) {
  return (
    <View
      className={clsx(
        "rounded-card border border-hairline bg-surface px-3.5",
        !hasRows && "py-3.5",
        className
      )}
      {...viewProps}
    />
  )
}
