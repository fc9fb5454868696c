import { AreaArt } from "components/AreaArt/AreaArt"
import { ListRow } from "components/ListRow/ListRow"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import type { RequestDraft } from "services/drafts/requestDraft"

export function DraftRow({ draft }: { draft: RequestDraft }) {
  const { t } = useTranslation(["requests", "newRequest", "common"])
  const navigation = useAppNavigation()
  const { clientId, area, type, title } = draft
  return (
    <ListRow
      leading={<AreaArt area={area} />}
      title={title.trim() || t(`newRequest:header.${type}`)}
      detail={t(`common:area.${area}`)}
      status={{ tone: "secondary", text: t("home.draft") }}
      onPress={() =>
        navigation.navigate("NewRequest", { area, draftId: clientId })
      }
    />
  )
}
