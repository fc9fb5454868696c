export function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return "border-accent"
  return isFocused ? "border-primary" : "border-border"
}
