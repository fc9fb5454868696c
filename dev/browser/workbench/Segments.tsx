export interface Segment<Value> {
  value: Value
  label: string
}

interface SegmentsProps<Value> {
  label: string
  options: Segment<Value>[]
  value: Value
  onChange(value: Value): void
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  return (
    <div className="segments" role="group" aria-label={label}>
      {options.map((option) => (
        <button
          key={option.label}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  )
}
