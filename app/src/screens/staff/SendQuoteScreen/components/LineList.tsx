import { LIMITS } from "@fusewell/contract"
//AUTO
import { isBlankLine } from "../quoteForm"
import type { QuoteEditor } from "../useQuoteEditor"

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
