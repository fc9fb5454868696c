import { calculateLineNetCents } from "@fusewell/contract"
import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useFormat } from "hooks/useFormat"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { QuoteEditor } from "../useQuoteEditor"

export interface LineProps {
  editor: QuoteEditor
  index: number
  onEdit: () => void
}

export function LineRow({ editor, index, onEdit }: LineProps) {
  const { t } = useTranslation("office")
  const { formatPercent } = useFormat()
  const { form, formatMoney, parsePrice } = editor
  const line = form.getValues(`lines.${index}`)
  const price = parsePrice(line)

  return (
    <Touchable onPress={onEdit}>
      <Card className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="semibold">
            {line.description.trim() ||
              t("quote.line.title", { number: index + 1 })}
          </Text>
          <Text variant="detail" tone="secondary">
            {price
              ? t("quote.line.summary", {
                  quantity: line.quantityThousandths,
                  price: formatMoney(price.unitPriceCents),
                  rate: formatPercent(price.vatBasisPoints),
                })
              : t("quote.line.incomplete")}
          </Text>
        </View>
        {price && (
          <Text weight="semibold">
            {formatMoney(calculateLineNetCents(price))}
          </Text>
        )}
        <Icon icon={Pencil} tone="accent" size={16} />
      </Card>
    </Touchable>
  )
}
