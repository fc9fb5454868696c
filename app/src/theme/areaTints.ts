import type { Area } from "@fusewell/contract"
import type { ColorRole } from "./colors"

export const AREA_TINTS = {
  electrical: "area-electrical",
  climate: "area-climate",
  boiler_plumbing: "area-plumbing",
  photovoltaic: "area-photovoltaic",
  emergency_electrical: "area-emergency",
} satisfies Record<Area, ColorRole>
