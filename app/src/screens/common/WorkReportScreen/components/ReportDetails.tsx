import { Card } from "components/Card/Card"
import { EmptyState } from "components/EmptyState/EmptyState"
import { PhotoGrid } from "components/PhotoGrid/PhotoGrid"
import { ProgressHeader } from "components/ProgressHeader/ProgressHeader"
import { Section } from "components/Section/Section"
import { SignatureInk } from "components/SignatureInk/SignatureInk"
import { Text } from "components/Text/Text"
import { VisitSummary } from "components/VisitSummary/VisitSummary"
import { useFormat } from "hooks/useFormat"
import { useRequestWording } from "hooks/useRequestWording"
import type { VisitDetail } from "hooks/useVisitQuery"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { VISIT_STATUS_TONES } from "utils/visitStatus"

const TEXT_FIELDS = ["workDone", "parts"] as const

export function ReportDetails({ request, appointment }: VisitDetail) {
  const { t } = useTranslation(["agenda", "requests"])
  const { formatInstant } = useFormat()
  const { getRequestTitle } = useRequestWording()
  const { report, outcome } = appointment
  if (!report || !outcome) {
    return (
      <EmptyState
        picture="requests"
        title={t("report.missing")}
        message={t("report.missingMessage")}
      />
    )
  }

  return (
    <>
      <ProgressHeader
        title={getRequestTitle(request)}
        area={request.area}
        address={request.address}
        status={{
          tone: VISIT_STATUS_TONES[outcome],
          text: t(`requests:visitOutcome.${outcome}`),
        }}
        reachedStepCount={0}
      />
      <View className="gap-3 p-4">
        <Card>
          <VisitSummary appointment={appointment} />
        </Card>
        <Card className="gap-5">
          {TEXT_FIELDS.filter((name) => report[name]).map((name) => (
            <Section key={name} label={t(`report.${name}`)}>
              <Text selectable>{report[name]}</Text>
            </Section>
          ))}
          {report.photos.length > 0 && (
            <Section label={t("report.photos")} className="gap-1">
              <PhotoGrid photos={report.photos} />
            </Section>
          )}
          {report.signature && (
            <Section label={t("signature.label")}>
              <View className="-mb-3 -ml-3 w-60">
                <SignatureInk signature={report.signature} />
              </View>
              <Text variant="detail" tone="secondary">
                {`${request.customerName} · ${formatInstant(report.createdAt, { isInline: true })}`}
              </Text>
            </Section>
          )}
        </Card>
      </View>
    </>
  )
}
