import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import {
  addSymptom,
  hasSymptom,
  removeSymptom,
  type ProblemText,
} from "utils/symptoms"

interface SymptomChipsProps {
  /** The group's accessible name. */
  label: string
  symptoms: ProblemText[]
  value: ProblemText
  onChange: (text: ProblemText) => void
}

export function SymptomChips({
  label,
  symptoms,
  value,
  onChange,
}: SymptomChipsProps) {
  function toggleSymptom(symptom: ProblemText) {
    onChange(
      hasSymptom(value, symptom)
        ? removeSymptom(value, symptom, symptoms)
        : addSymptom(value, symptom)
    )
  }

  return (
    <ChipRow role="group" aria-label={label}>
      {symptoms.map((symptom) => (
        <Chip
          key={symptom.title}
          label={symptom.title}
          isSelected={hasSymptom(value, symptom)}
          onPress={() => toggleSymptom(symptom)}
        />
      ))}
    </ChipRow>
  )
}
