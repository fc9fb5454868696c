import type { Quote } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { useShareDocument } from "hooks/useShareDocument"
import FileDown from "lucide-react-native/icons/file-down"
import { useTranslation } from "react-i18next"

interface QuotePdfButtonProps {
  quote: Quote
  requestNumber: number
}

export function QuotePdfButton({ quote, requestNumber }: QuotePdfButtonProps) {
  const { t } = useTranslation("quotes")
  const { shareDocument, isSharing } = useShareDocument("getQuotePdf")
  const fileName = t("fileName", {
    reference: `${requestNumber}-${quote.revision}`,
  })
  return (
    <Button
      variant="text"
      size="compact"
      icon={FileDown}
      label={t("pdf")}
      aria-label={t("sharePdf")}
      isBusy={isSharing}
      onPress={() => shareDocument({ params: { id: quote.id } }, fileName)}
    />
  )
}
