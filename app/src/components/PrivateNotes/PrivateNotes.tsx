import type { PrivateNote, RequestDetail } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useRequestWording } from "hooks/useRequestWording"
import Lock from "lucide-react-native/icons/lock"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { NoteSheet } from "./components/NoteSheet"

interface PrivateNotesProps {
  request: RequestDetail
  notes: PrivateNote[]
}

export function PrivateNotes({ request, notes }: PrivateNotesProps) {
  const { t } = useTranslation(["office", "common"])
  const { formatInstant } = useFormat()
  const { localizeName } = useRequestWording()
  const noteSheet = useDisclosure()
  const isErased = request.customer.phone === null
  if (isErased) return null

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Lock} tone="secondary" size={13} />
        <SectionLabel label={t("notes.title")} className="flex-1" />
        <Button
          variant="text"
          size="compact"
          icon={Plus}
          label={t("common:actions.add")}
          aria-label={t("notes.add")}
          onPress={noteSheet.open}
          className="-my-3"
        />
      </View>
      {notes.length === 0 && (
        <Text variant="compact" tone="secondary">
          {t("notes.privacy")}
        </Text>
      )}
      {notes.map((note) => (
        <View
          key={note.id}
          accessible
          className="gap-0.5 rounded-tile bg-waiting-tint px-3 py-2.5"
        >
          <Text selectable>{note.text}</Text>
          <Text
            variant="detail"
            tone="secondary"
          >{`${localizeName(note.authorName)} · ${formatInstant(note.createdAt)}`}</Text>
        </View>
      ))}
      <NoteSheet
        request={request}
        isOpen={noteSheet.isOpen}
        onClose={noteSheet.close}
      />
    </Card>
  )
}
