import { clsx } from "clsx"
import { Pressable, type PressableProps } from "react-native"

/** The base of every control: a button role and a pressed state. */
export function Touchable({ className, ...pressableProps }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={clsx("active:opacity-60", className)}
      {...pressableProps}
    />
  )
}
