import {
  createPrivateNoteSchema,
  LIMITS,
  type RequestDetail,
} from "@fusewell/contract"
import { FormTextField } from "components/FormTextField/FormTextField"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useClientId } from "hooks/useClientId"
import { useDraft } from "hooks/useDraft"
import { useZodForm } from "hooks/useZodForm"
import { useTranslation } from "react-i18next"
import { useAddPrivateNoteMutation } from "services/api/officeApi"
import * as z from "zod"

const draftSchema = z.string()

export function NoteSheet({
  request,
  isOpen,
  onClose,
}: OverlayControlProps & { request: RequestDetail }) {
  const { t } = useTranslation("office")
  const withClientId = useClientId()
  const [addPrivateNote] = useAddPrivateNoteMutation()
  const { initialDraft, saveDraft, clearDraft } = useDraft(
    `note:${request.id}`,
    draftSchema,
    request.userId
  )
  const form = useZodForm(createPrivateNoteSchema, {
    defaultValues: { text: initialDraft ?? "" },
  })

  const saveAction = useAsyncAction(
    form.handleSubmit(async (fields) => {
      await withClientId(fields, (body) =>
        addPrivateNote({ params: { id: request.id }, body }).unwrap()
      )
      onClose()
      form.reset({ text: "" })
      clearDraft()
    })
  )

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("notes.add")}
      footer={<SubmitButton label={t("notes.save")} action={saveAction} />}
    >
      <FormTextField
        control={form.control}
        name="text"
        multiline
        autoFocus
        label={t("notes.note")}
        hint={t("notes.privacy")}
        maxCharacters={LIMITS.notes.max}
        onChange={(event) => saveDraft(event.nativeEvent.text)}
      />
    </Sheet>
  )
}
