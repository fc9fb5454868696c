import type { Signature } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { IconButton } from "components/IconButton/IconButton"
import { Section } from "components/Section/Section"
import { SignatureInk } from "components/SignatureInk/SignatureInk"
import { useDisclosure } from "hooks/useDisclosure"
import PenLine from "lucide-react-native/icons/pen-line"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SignatureSheet } from "./SignatureSheet"

interface SignatureFieldProps {
  signerName: string
  value: Signature | null | undefined
  onChange: (signature: Signature | null) => void
}

export function SignatureField({
  signerName,
  value,
  onChange,
}: SignatureFieldProps) {
  const { t } = useTranslation("agenda")
  const sheet = useDisclosure()

  return (
    <Section label={t("signature.label")} className="gap-1">
      {value ? (
        <Card hasRows className="flex-row items-center justify-between">
          <View className="w-52 shrink">
            <SignatureInk signature={value} />
          </View>
          <IconButton
            icon={Trash}
            size={18}
            label={t("signature.remove")}
            onPress={() => onChange(null)}
          />
        </Card>
      ) : (
        <Button
          variant="outlined"
          icon={PenLine}
          label={t("signature.add")}
          onPress={sheet.open}
        />
      )}
      <SignatureSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        signerName={signerName}
        onConfirm={onChange}
      />
    </Section>
  )
}
