import { countCharacters, createTextSchema, LIMITS } from "@fusewell/contract"
import { clsx } from "clsx"
import { RemovablePhoto } from "components/AttachedPhoto/RemovablePhoto"
import { FieldError } from "components/FieldError/FieldError"
import { Icon } from "components/Icon/Icon"
import { IconButton } from "components/IconButton/IconButton"
import { getBorderClass } from "components/Input/getBorderClass"
import { Input } from "components/Input/Input"
import { PhotoAccessHint } from "components/PhotoSourceSheet/PhotoAccessHint"
import { PhotoSourceSheet } from "components/PhotoSourceSheet/PhotoSourceSheet"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useDisclosure } from "hooks/useDisclosure"
import { useOutbox } from "hooks/useOutbox"
import { usePhotoPicker } from "hooks/usePhotoPicker"
import Plus from "lucide-react-native/icons/plus"
import SendHorizontal from "lucide-react-native/icons/send-horizontal"
import { memo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { LocalPhoto } from "services/photos/localPhoto"
import type { PhotoSource } from "services/ports/PhotoPicker"
import { describeIssue } from "utils/describeIssue"
import { EMPTY_DRAFT } from "../messageDraft"
import type { ChatSubject } from "../useChatSubject"
import { useMessageDraft } from "../useMessageDraft"

const messageTextSchema = createTextSchema(LIMITS.messageText)
const COUNTER_THRESHOLD = LIMITS.messageText.max * 0.9

interface ComposerProps {
  subject: ChatSubject
  initialText?: string
}

/** Holds the typed text itself, so that a keystroke renders nothing outside it. */
export const Composer = memo(function Composer({
  subject,
  initialText,
}: ComposerProps) {
  const { t } = useTranslation(["chat", "sync"])
  const { t: translateError } = useTranslation("errors")
  const { id: threadId, customerId } = subject
  const { enqueueItem } = useOutbox()
  const { text, photos, updateDraft } = useMessageDraft(subject, initialText)
  const { pickPhotos, removePhoto, deniedSources } = usePhotoPicker(threadId)
  const sourceSheet = useDisclosure()
  const [isFocused, setIsFocused] = useState(false)

  const parsed = messageTextSchema.safeParse(text, {
    error: (issue) => describeIssue(issue, translateError),
  })
  const characterCount = countCharacters(text)
  const isPrefilled = text === initialText
  const canSend = parsed.success && characterCount + photos.length > 0

  function sendMessage(): void {
    if (!canSend) return
    enqueueItem({
      kind: "message",
      threadId,
      customerId,
      text: parsed.data,
      photos,
    })
    updateDraft(EMPTY_DRAFT)
  }

  function replacePhotos(newPhotos: LocalPhoto[]): void {
    updateDraft({ photos: newPhotos })
    for (const photo of photos) void removePhoto(photo)
  }

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const newPhotos = await pickPhotos(source, 1)
    if (newPhotos.length > 0) replacePhotos(newPhotos)
  }

  return (
    <View className="gap-1 py-2 pl-2 pr-3">
      {photos.map((photo) => (
        <View key={photo.id} className="pb-1 pl-12">
          <RemovablePhoto
            photo={photo}
            number={1}
            onRemove={() => replacePhotos([])}
          />
        </View>
      ))}
      <View className="flex-row items-end gap-1">
        <Touchable
          aria-label={t("sync:photo.add")}
          onPress={sourceSheet.open}
          className="h-[46px] w-11 items-center justify-center"
        >
          <View className="h-8 w-8 items-center justify-center rounded-full bg-fill-strong">
            <Icon icon={Plus} />
          </View>
        </Touchable>
        <View
          className={clsx(
            "flex-1 flex-row items-end rounded-[23px] border",
            getBorderClass(!parsed.success, isFocused)
          )}
        >
          <Input
            multiline
            aria-label={t("composer.message")}
            placeholder={t("composer.message")}
            autoFocus={Boolean(initialText)}
            selection={
              isPrefilled && !isFocused
                ? { start: text.length, end: text.length }
                : undefined
            }
            value={text}
            onChangeText={(newText) => updateDraft({ text: newText })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="max-h-[120px] min-h-11 flex-1 py-3 pl-4"
          />
          <IconButton
            icon={SendHorizontal}
            size={20}
            label={t("composer.send")}
            disabled={!canSend}
            onPress={sendMessage}
          />
        </View>
      </View>
      {(characterCount >= COUNTER_THRESHOLD || !parsed.success) && (
        <View className="flex-row gap-2 pl-16 pr-3">
          <View className="flex-1">
            <FieldError message={parsed.error?.issues[0]?.message} />
          </View>
          <Text variant="detail" tone="secondary">
            {`${characterCount}/${LIMITS.messageText.max}`}
          </Text>
        </View>
      )}
      <PhotoSourceSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        deniedSources={deniedSources}
        onChoose={attachPhoto}
      >
        <PhotoAccessHint deniedSources={deniedSources} />
      </PhotoSourceSheet>
    </View>
  )
})
