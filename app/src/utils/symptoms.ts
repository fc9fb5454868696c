import type { Area, RequestType } from "@fusewell/contract"
import type { TFunction } from "i18next"
import type { Translation } from "locales/types"

export interface ProblemText {
  title: string
  description: string
}

type SymptomKey = keyof Translation<"newRequest">["symptoms"]

const SYMPTOM_KEYS: Record<Area, Record<RequestType, SymptomKey[]>> = {
  electrical: {
    intervention: [
      "trippingBreaker",
      "deadSocket",
      "flickeringLights",
      "intercomFault",
    ],
    quote: ["newSockets", "rewiring", "newPanel", "carCharger"],
  },
  climate: {
    intervention: [
      "notCooling",
      "drippingUnit",
      "noisyUnit",
      "deadUnit",
      "unitService",
    ],
    quote: ["newUnit", "heatPump", "unitService"],
  },
  boiler_plumbing: {
    intervention: [
      "noHotWater",
      "noHeating",
      "waterLeak",
      "blockedDrain",
      "boilerService",
    ],
    quote: ["newBoiler", "boilerService", "bathroomPlumbing"],
  },
  photovoltaic: {
    intervention: [
      "lowOutput",
      "inverterError",
      "batteryFault",
      "damagedPanel",
    ],
    quote: ["newSolarSystem", "newBattery", "panelCleaning"],
  },
  emergency_electrical: {
    intervention: ["noPower", "sparks", "burningSmell", "wetWiring"],
    quote: [],
  },
}

/** Lists the common symptoms of an intervention, or the common jobs of a quote. */
export function listSymptoms(
  area: Area,
  type: RequestType,
  t: TFunction<"newRequest">
): ProblemText[] {
  return SYMPTOM_KEYS[area][type].map((key) => ({
    title: t(`symptoms.${key}.title`),
    description: t(`symptoms.${key}.description`),
  }))
}

export function hasSymptom(text: ProblemText, symptom: ProblemText): boolean {
  return text.description.includes(symptom.description)
}

/** Appends the symptom's sentence, and uses its title only when there is none. */
export function addSymptom(
  text: ProblemText,
  symptom: ProblemText
): ProblemText {
  return {
    title: text.title.trim() === "" ? symptom.title : text.title,
    description:
      `${text.description.trimEnd()}\n${symptom.description}`.trimStart(),
  }
}

/** Removes what `addSymptom` wrote. Its title passes to another of `symptoms` that is still described. */
export function removeSymptom(
  text: ProblemText,
  symptom: ProblemText,
  symptoms: ProblemText[]
): ProblemText {
  if (!hasSymptom(text, symptom)) return text
  const description = text.description
    .replace(`\n${symptom.description}`, "")
    .replace(symptom.description, "")
    .trim()
  const remainingText = { title: text.title, description }
  if (text.title !== symptom.title) return remainingText
  const nextSymptom = symptoms.find((other) => hasSymptom(remainingText, other))
  return { title: nextSymptom?.title ?? "", description }
}

export function removeSymptoms(
  text: ProblemText,
  symptoms: ProblemText[]
): ProblemText {
  return symptoms.reduce(
    (remainingText, symptom) => removeSymptom(remainingText, symptom, symptoms),
    text
  )
}
