import { LIMITS, type Firm, type RequestDetail } from "@fusewell/contract"
import { AreaArt } from "components/AreaArt/AreaArt"
import { Banner } from "components/Banner/Banner"
import { FormScreen } from "components/FormScreen/FormScreen"
import { FormTextField } from "components/FormTextField/FormTextField"
import { Header } from "components/Header/Header"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { Text } from "components/Text/Text"
import { useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { quoteValuesSchema } from "../quoteForm"
import { getNextQuoteKind } from "../quoteKind"
import { useQuoteEditor } from "../useQuoteEditor"
import { AmountField } from "./AmountField"
import { LineList } from "./LineList"
import { SendQuoteButton } from "./SendQuoteButton"
import { ValidityField } from "./ValidityField"

/** Enough for the suggestions or the amount choices below a field. */
const CARET_MARGIN = 100

interface QuoteComposerProps {
  request: RequestDetail
  firm: Firm
}

export function QuoteComposer({ request, firm }: QuoteComposerProps) {
  const { t } = useTranslation("office")
  const editor = useQuoteEditor(request, firm)
  const { control } = editor.form
  const { field: modeField } = useController({ control, name: "mode" })
  // Fixed on opening, since sending changes the request while this screen slides away.
  const [kind] = useState(getNextQuoteKind(request))

  return (
    <FormScreen
      caretMargin={CARET_MARGIN}
      header={
        <Header
          title={t(`quote.kinds.${kind}`)}
          subtitle={`#${request.number} · ${request.customerName}`}
        />
      }
      footer={<SendQuoteButton editor={editor} requestId={request.id} />}
    >
      <View className="flex-row items-center gap-3">
        <AreaArt area={request.area} className="h-11 w-11" />
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {request.title}
          </Text>
          <Text variant="detail" tone="secondary">
            {t(`quote.hints.${kind}`)}
          </Text>
        </View>
      </View>
      {editor.isDraftRestored && (
        <Banner
          message={t("quote.draftRestored")}
          action={{
            label: t("quote.discardDraft"),
            onPress: editor.discardDraft,
          }}
        />
      )}
      <SegmentedControl
        label={t("quote.mode")}
        options={quoteValuesSchema.shape.mode.options.map((value) => ({
          value,
          label: t(`quote.modes.${value}`),
        }))}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      {modeField.value === "amount" ? (
        <AmountField editor={editor} />
      ) : (
        <LineList editor={editor} />
      )}
      <FormTextField
        control={control}
        name="notes"
        multiline
        isOptional
        label={t("quote.notes")}
        placeholder={t("quote.notesPlaceholder")}
        maxCharacters={LIMITS.notes.max}
      />
      <ValidityField editor={editor} />
    </FormScreen>
  )
}
