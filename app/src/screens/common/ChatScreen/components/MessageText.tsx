import { Text } from "components/Text/Text"
import { useDefaultCountry } from "hooks/useDefaultCountry"
import { useExternalApps } from "hooks/useExternalApps"
import { Autolink } from "react-native-autolink"
import type { Tone } from "theme/tones"
import { splitPhoneNumbers } from "../splitPhoneNumbers"

/** A sender must not be able to launch other apps through their URL schemes. */
const OPENABLE_URL = /^(https?|mailto):/i

/** Without this, a missing space after a full stop, as in `fixed.It`, makes a link. */
const URL_MATCHING = { tldMatches: false }

export function MessageText({ text, tone }: { text: string; tone: Tone }) {
  const { dialPhone, openUrl } = useExternalApps()
  const country = useDefaultCountry()

  function renderLink(label: string, key: number, onPress: () => void) {
    return (
      <Text
        key={key}
        role="link"
        tone={tone}
        weight="semibold"
        className="underline"
        onPress={onPress}
      >
        {label}
      </Text>
    )
  }

  function renderPlainText(plainText: string) {
    return splitPhoneNumbers(plainText, country).map(
      ({ text: label, phone }, index) =>
        phone ? renderLink(label, index, () => dialPhone(phone)) : label
    )
  }

  return (
    <Autolink
      component={Text}
      selectable
      tone={tone}
      text={text}
      url={URL_MATCHING}
      renderText={renderPlainText}
      renderLink={(_anchorText, match, index) => {
        const url = match.getAnchorHref()
        const label = match.getMatchedText()
        if (!OPENABLE_URL.test(url)) return label
        return renderLink(label, index, () => openUrl(url))
      }}
    />
  )
}
