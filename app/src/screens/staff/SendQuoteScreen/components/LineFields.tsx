import {
  calculateLineNetCents,
  LIMITS,
  type QuoteLine,
} from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { FormTextField } from "components/FormTextField/FormTextField"
import { Text } from "components/Text/Text"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { LineValues } from "../quoteForm"
import { AmountChoices } from "./AmountChoices"
import type { LineProps } from "./LineRow"
import { LineSuggestions } from "./LineSuggestions"

export function LineFields({
  editor,
  index,
  onEdit,
  onRemove,
}: LineProps & { onRemove: () => void }) {
  const { t } = useTranslation("office")
  const { control, setValue } = editor.form
  const line = useWatch({ control, name: `lines.${index}` })
  const price = editor.parsePrice(line)

  function bindField(field: keyof LineValues) {
    return {
      control,
      name: `lines.${index}.${field}`,
      label: t(`quote.line.${field}`),
      onFocus: onEdit,
    } as const
  }

  function applySuggestion(suggestion: QuoteLine) {
    const values = editor.formatLine(suggestion)
    for (const field of [
      "description",
      "unitPriceCents",
      "vatBasisPoints",
    ] as const) {
      setValue(`lines.${index}.${field}`, values[field], {
        shouldValidate: true,
      })
    }
  }

  return (
    <Card
      role="group"
      aria-label={t("quote.line.title", { number: index + 1 })}
      className="gap-3.5"
    >
      <FormTextField
        {...bindField("description")}
        placeholder={t("quote.line.descriptionPlaceholder")}
        maxCharacters={LIMITS.quoteLineDescription.max}
      />
      {line.unitPriceCents === "" && (
        <LineSuggestions
          editor={editor}
          description={line.description}
          onSelect={applySuggestion}
        />
      )}
      <FormTextField
        {...bindField("unitPriceCents")}
        inputMode="decimal"
        placeholder={editor.formatMoney(0)}
      />
      <AmountChoices editor={editor} name={`lines.${index}.unitPriceCents`} />
      <View className="flex-row gap-4">
        <FormTextField
          {...bindField("quantityThousandths")}
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
        />
        <FormTextField
          {...bindField("vatBasisPoints")}
          inputMode="decimal"
          selectTextOnFocus
          trailing={<Text tone="secondary">%</Text>}
          className="flex-1"
        />
      </View>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Button
          variant="text"
          size="compact"
          label={t("quote.line.remove")}
          onPress={onRemove}
        />
        {price && (
          <Text variant="title">
            {editor.formatMoney(calculateLineNetCents(price))}
          </Text>
        )}
      </View>
    </Card>
  )
}
