import type { Translation } from "../../locales/types"

type NoticeTexts = Translation<"notices">
type ActionName = keyof NoticeTexts["actions"]
export type TemplateName = keyof NoticeTexts["templates"]

interface TemplateRule {
  /** When the notice goes by SMS and ignores quiet hours. */
  timeCritical: "always" | "never" | "imminent_visit" | "recent_emergency"
  /** Sent also with the notification toggle off. */
  isMandatory?: true
  action: ActionName
  /** Replaces `action` for a customer who has never signed in to the app. */
  callerAction?: ActionName
}

// prettier-ignore
export const TEMPLATE_RULES: Record<TemplateName, TemplateRule> = {
  quote:               { timeCritical: "recent_emergency", action: "answerQuote", callerAction: "callToAnswer" },
  slots:               { timeCritical: "recent_emergency", action: "chooseTime", callerAction: "callToArrange" },
  requestReply:        { timeCritical: "recent_emergency", action: "readReply", callerAction: "callWithQuestions" },
  supportReply:        { timeCritical: "never", action: "readReply" },
  visitBooked:         { timeCritical: "imminent_visit", action: "changeTime", callerAction: "callToChange" },
  visitMoved:          { timeCritical: "imminent_visit", isMandatory: true, action: "changeTime", callerAction: "callToChange" },
  visitCancelled:      { timeCritical: "imminent_visit", isMandatory: true, action: "callWithQuestions" },
  visitNoAccess:       { timeCritical: "imminent_visit", isMandatory: true, action: "callToArrange" },
  visitReminder:       { timeCritical: "never", action: "changeTime", callerAction: "callToChange" },
  onWay:               { timeCritical: "always", action: "callIfAway" },
  assignmentAdded:     { timeCritical: "imminent_visit", action: "openAgenda" },
  assignmentMoved:     { timeCritical: "imminent_visit", isMandatory: true, action: "openAgenda" },
  assignmentCancelled: { timeCritical: "imminent_visit", isMandatory: true, action: "openAgenda" },
  assignmentRemoved:   { timeCritical: "imminent_visit", isMandatory: true, action: "openAgenda" },
  emergency:           { timeCritical: "always", isMandatory: true, action: "openEmergency" },
  emergencyEscalation: { timeCritical: "always", isMandatory: true, action: "openEmergency" },
}
