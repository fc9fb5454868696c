import type {
  Area,
  RequestType,
  SiteType,
  TimeWindow,
} from "@fusewell/contract"

/** The values that these fields read and write in the enclosing `FormProvider`. */
export interface RequestFieldValues {
  type: RequestType
  area: Area
  title: string
  description: string
  siteType: SiteType
  isUrgent: boolean
  preferredWindows: TimeWindow[]
}
