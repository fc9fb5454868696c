import { parseAmount } from "@fusewell/contract"
import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { useFormState, useWatch } from "react-hook-form"
import type { QuoteEditor } from "../useQuoteEditor"

interface AmountChoicesProps {
  editor: QuoteEditor
  name: "amount" | `lines.${number}.unitPriceCents`
}

/** Offers both readings of an amount such as `1.234`, once validation has asked which is meant. */
export function AmountChoices({ editor, name }: AmountChoicesProps) {
  const { control, getFieldState, setValue } = editor.form
  const amount = parseAmount(useWatch({ control, name }))
  const { invalid } = getFieldState(name, useFormState({ control, name }))
  if (!invalid || amount.kind !== "ambiguous") return null

  return (
    <ChipRow>
      {[amount.groupedCents, amount.decimalCents].map((cents) => (
        <Chip
          key={cents}
          label={editor.formatMoney(cents)}
          onPress={() =>
            setValue(name, editor.formatAmount(cents), { shouldValidate: true })
          }
        />
      ))}
    </ChipRow>
  )
}
