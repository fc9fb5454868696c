import { LIMITS } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { FieldError } from "components/FieldError/FieldError"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useFieldArray, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { isBlankLine } from "../quoteForm"
import type { QuoteEditor } from "../useQuoteEditor"
import { LineFields } from "./LineFields"
import { LineRow } from "./LineRow"
import { LineTotals } from "./LineTotals"

/** The line being edited and the invalid ones show their fields; the others are one row each. */
export function LineList({ editor }: { editor: QuoteEditor }) {
  const { t } = useTranslation("office")
  const { control, getValues } = editor.form
  const { fields, append, remove } = useFieldArray({ control, name: "lines" })
  const lineErrors = useFormState({ control }).errors.lines
  const [editedIndex, setEditedIndex] = useState(() =>
    getValues("lines").findIndex(isBlankLine)
  )

  function addLine() {
    setEditedIndex(fields.length)
    append(editor.formatLine())
  }

  function removeLine(index: number) {
    setEditedIndex(-1)
    remove(index)
  }

  return (
    <View className="gap-2.5">
      {fields.map(({ id }, index) => {
        const lineProps = { editor, index, onEdit: () => setEditedIndex(index) }
        return index === editedIndex || lineErrors?.[index] ? (
          <LineFields
            key={id}
            {...lineProps}
            onRemove={() => removeLine(index)}
          />
        ) : (
          <LineRow key={id} {...lineProps} />
        )
      })}
      {fields.length < LIMITS.maxQuoteLines && (
        <Button
          variant="text"
          icon={Plus}
          label={t("quote.line.add")}
          onPress={addLine}
          className="self-start"
        />
      )}
      <LineTotals editor={editor} />
      <FieldError message={lineErrors?.root?.message ?? lineErrors?.message} />
    </View>
  )
}
