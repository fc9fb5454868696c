import type { Area } from "@fusewell/contract"
import { BoilerPlumbingArt } from "assets/art/BoilerPlumbingArt"
import { ClimateArt } from "assets/art/ClimateArt"
import { ElectricalArt } from "assets/art/ElectricalArt"
import { EmergencyElectricalArt } from "assets/art/EmergencyElectricalArt"
import { PhotovoltaicArt } from "assets/art/PhotovoltaicArt"
import { clsx } from "clsx"
import { memo, type ComponentType } from "react"
import { View } from "react-native"
import Svg from "react-native-svg"

const ART_BY_AREA: Record<Area, ComponentType> = {
  electrical: ElectricalArt,
  climate: ClimateArt,
  boiler_plumbing: BoilerPlumbingArt,
  photovoltaic: PhotovoltaicArt,
  emergency_electrical: EmergencyElectricalArt,
}

interface AreaArtProps {
  area: Area
  /** Sizes the frame that the art covers. Defaults to a list thumbnail. */
  className?: string
}

export const AreaArt = memo(function AreaArt({
  area,
  className = "h-[52px] w-[52px]",
}: AreaArtProps) {
  const Art = ART_BY_AREA[area]
  return (
    <View
      aria-hidden
      className={clsx("overflow-hidden rounded-tile", className)}
    >
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 160 100"
          preserveAspectRatio="xMidYMid slice"
        >
          <Art />
        </Svg>
      </View>
    </View>
  )
})
