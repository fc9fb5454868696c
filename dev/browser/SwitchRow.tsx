interface SwitchRowProps {
  label: string
  isOn: boolean
  onChange(isOn: boolean): void
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  return (
    <label className="switch-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  )
}
