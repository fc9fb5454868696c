import {
  firmFieldsSchema,
  parseScaledDecimal,
  vatBasisPointsSchema,
  type Firm,
} from "@fusewell/contract"
import { useFormat } from "hooks/useFormat"
import { useZodForm } from "hooks/useZodForm"
import { useTranslation } from "react-i18next"
import * as z from "zod"

function createFirmFormSchema(vatRateMessage: string) {
  return firmFieldsSchema.extend({
    vatBasisPoints: z
      .string()
      .transform(
        (percent) => parseScaledDecimal(percent.replace("%", ""), 2) ?? NaN
      )
      .refine(
        (basisPoints) => vatBasisPointsSchema.safeParse(basisPoints).success,
        vatRateMessage
      ),
  })
}

/** The `vatBasisPoints` field is typed as a percentage. */
export function useFirmForm(firm: Firm | undefined) {
  const { t } = useTranslation("team")
  const { formatDecimal } = useFormat()
  return useZodForm(createFirmFormSchema(t("firm.vatRateInvalid")), {
    values: firm && {
      ...firm,
      vatBasisPoints: formatDecimal(firm.vatBasisPoints / 100),
    },
    resetOptions: { keepDirtyValues: true },
  })
}
