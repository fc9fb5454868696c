import { siteTypeSchema } from "@fusewell/contract"
import { ChipGroup } from "components/ChipGroup/ChipGroup"
import { Section } from "components/Section/Section"
import { memo } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { RequestFieldValues } from "./types"

export const SiteTypeField = memo(function SiteTypeField() {
  const { t } = useTranslation(["newRequest", "common"])
  const { field } = useController<RequestFieldValues, "siteType">({
    name: "siteType",
  })
  return (
    <Section label={t("siteType")}>
      <ChipGroup
        label={t("siteType")}
        options={siteTypeSchema.options.map((value) => ({
          value,
          label: t(`common:siteType.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Section>
  )
})
