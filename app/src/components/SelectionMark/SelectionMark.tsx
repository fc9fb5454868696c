import { Icon } from "components/Icon/Icon"
import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      tone={isSelected ? "accent" : "control"}
      size={22}
    />
  )
}
