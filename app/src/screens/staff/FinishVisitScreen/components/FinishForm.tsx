import { LIMITS, visitOutcomeSchema } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { Button } from "components/Button/Button"
import { FormScreen } from "components/FormScreen/FormScreen"
import { FormTextField } from "components/FormTextField/FormTextField"
import { OptionRow } from "components/OptionRow/OptionRow"
import { PhotoAttachments } from "components/PhotoAttachments/PhotoAttachments"
import { Section } from "components/Section/Section"
import { Text } from "components/Text/Text"
import type { VisitDetail } from "hooks/useVisitQuery"
import CheckCheck from "lucide-react-native/icons/check-check"
import FileText from "lucide-react-native/icons/file-text"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useFinishForm } from "../useFinishForm"
import { SignatureField } from "./SignatureField"

const OUTCOME_ICONS = {
  done: CheckCheck,
  return_needed: RotateCcw,
  quote_to_follow: FileText,
}
const TEXT_FIELDS = ["workDone", "parts"] as const

interface FinishFormProps extends VisitDetail {
  header: ReactNode
}

export function FinishForm({ header, request, appointment }: FinishFormProps) {
  const { t } = useTranslation("agenda")
  const { control, finishVisit } = useFinishForm({ request, appointment })
  const { field: outcome } = useController({ control, name: "outcome" })
  const { field: photos } = useController({ control, name: "photos" })
  const { field: signature } = useController({ control, name: "signature" })
  const voidsQuote =
    outcome.value === "done" &&
    request.quotes.some(({ status }) => status === "sent")
  const hasEnded =
    appointment.status === "cancelled" || appointment.outcome !== null

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          size="footer"
          label={t("finish.title")}
          disabled={hasEnded}
          onPress={finishVisit}
        />
      }
    >
      {hasEnded && <Banner message={t("finish.alreadyEnded")} />}
      <Section label={t("finish.outcome")}>
        <View role="radiogroup" aria-label={t("finish.outcome")}>
          {visitOutcomeSchema.options.map((option) => (
            <OptionRow
              key={option}
              icon={OUTCOME_ICONS[option]}
              label={t(`status.${option}`)}
              description={t(`finish.outcomeHints.${option}`)}
              isSelected={option === outcome.value}
              onPress={() => outcome.onChange(option)}
            />
          ))}
        </View>
      </Section>
      {voidsQuote && <Banner tone="waiting" message={t("finish.voidsQuote")} />}
      <View className="gap-0.5">
        <Text role="heading" variant="section">
          {t("report.title")}
        </Text>
        <Text variant="compact" tone="secondary">
          {t("finish.reportHint")}
        </Text>
      </View>
      {TEXT_FIELDS.map((name) => (
        <FormTextField
          key={name}
          multiline
          control={control}
          name={name}
          label={t(`report.${name}`)}
          placeholder={t(`report.${name}Placeholder`)}
          maxCharacters={LIMITS.notes.max}
        />
      ))}
      <Section label={t("report.photos")}>
        <PhotoAttachments photos={photos.value} onChange={photos.onChange} />
      </Section>
      <SignatureField
        signerName={appointment.request.customerName}
        value={signature.value}
        onChange={signature.onChange}
      />
    </FormScreen>
  )
}
