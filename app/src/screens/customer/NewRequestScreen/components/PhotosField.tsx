import { LIMITS } from "@fusewell/contract"
import { PhotoAttachments } from "components/PhotoAttachments/PhotoAttachments"
import { Section } from "components/Section/Section"
import { memo } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { RequestDraft } from "services/drafts/requestDraft"

export const PhotosField = memo(function PhotosField() {
  const { t } = useTranslation("newRequest")
  const { field } = useController<RequestDraft, "photos">({ name: "photos" })
  return (
    <Section
      label={t("photos", {
        total: field.value.length,
        maximum: LIMITS.maxPhotos,
      })}
    >
      <PhotoAttachments photos={field.value} onChange={field.onChange} />
    </Section>
  )
})
