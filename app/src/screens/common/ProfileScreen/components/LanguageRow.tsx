import { LANGUAGES } from "@fusewell/contract"
import { MenuRow } from "components/MenuRow/MenuRow"
import { OptionRow } from "components/OptionRow/OptionRow"
import { Sheet } from "components/Sheet/Sheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useLanguage } from "hooks/useLanguage"
import { LANGUAGE_NAMES } from "locales/language"
import Languages from "lucide-react-native/icons/languages"
import { useTranslation } from "react-i18next"

const CHOICES = [null, ...LANGUAGES]

export function LanguageRow() {
  const { t } = useTranslation("profile")
  const sheet = useDisclosure()
  const { language, chosenLanguage, chooseLanguage } = useLanguage()
  return (
    <>
      <MenuRow
        icon={Languages}
        label={t("language.label")}
        value={LANGUAGE_NAMES[language]}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("language.label")}
        contentClassName="px-4 pb-3"
      >
        {CHOICES.map((choice, index) => (
          <OptionRow
            key={choice ?? "automatic"}
            label={choice ? LANGUAGE_NAMES[choice] : t("language.automatic")}
            isSelected={choice === chosenLanguage}
            hasDivider={index < CHOICES.length - 1}
            onPress={() => {
              chooseLanguage(choice)
              sheet.close()
            }}
          />
        ))}
      </Sheet>
    </>
  )
}
