import { AddressArt } from "assets/art/AddressArt"
import { CalendarArt } from "assets/art/CalendarArt"
import { ChatArt } from "assets/art/ChatArt"
import { CodeArt } from "assets/art/CodeArt"
import { InboxArt } from "assets/art/InboxArt"
import { OfflineArt } from "assets/art/OfflineArt"
import { RequestsArt } from "assets/art/RequestsArt"
import { SearchArt } from "assets/art/SearchArt"
import { SuccessArt } from "assets/art/SuccessArt"
import { View } from "react-native"
import Svg from "react-native-svg"

const ASPECT_RATIO = 1.6

const ART_BY_NAME = {
  address: AddressArt,
  calendar: CalendarArt,
  chat: ChatArt,
  code: CodeArt,
  inbox: InboxArt,
  offline: OfflineArt,
  requests: RequestsArt,
  search: SearchArt,
  success: SuccessArt,
}

export type PictureName = keyof typeof ART_BY_NAME

interface PictureProps {
  name: PictureName
  height: number
}

export function Picture({ name, height }: PictureProps) {
  const Art = ART_BY_NAME[name]
  return (
    <View aria-hidden className="self-center">
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 160 100">
        <Art />
      </Svg>
    </View>
  )
}
