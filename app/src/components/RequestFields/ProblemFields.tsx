import {
  LIMITS,
  requestTypeSchema,
  type Area,
  type RequestType,
} from "@fusewell/contract"
import { AreaPicker } from "components/AreaPicker/AreaPicker"
import { FormTextField } from "components/FormTextField/FormTextField"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { SymptomChips } from "components/SymptomChips/SymptomChips"
import { memo } from "react"
import { useFormContext, useFormState, useWatch, Watch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { listSymptoms, removeSymptoms, type ProblemText } from "utils/symptoms"
import type { RequestFieldValues } from "./types"

/** The type, area, common symptoms, title and description of a request. */
export const ProblemFields = memo(function ProblemFields() {
  const { t } = useTranslation("newRequest")
  const { t: translateCommon } = useTranslation()
  const { control, getValues, setValue, setFocus } =
    useFormContext<RequestFieldValues>()
  const { isSubmitted } = useFormState({ control })
  const [type, area] = useWatch({ control, name: ["type", "area"] })
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted }

  function changeText(nextText: ProblemText) {
    setValue("title", nextText.title, changeOptions)
    setValue("description", nextText.description, changeOptions)
  }

  function changeType(nextType: RequestType) {
    setValue("type", nextType, changeOptions)
  }

  function changeArea(nextArea: Area) {
    if (nextArea === area) return
    const previousSymptoms = requestTypeSchema.options.flatMap((option) =>
      listSymptoms(area, option, t)
    )
    changeText(removeSymptoms(getValues(), previousSymptoms))
    setValue("area", nextArea, changeOptions)
    if (nextArea === "emergency_electrical") changeType("intervention")
  }

  return (
    <View className="gap-4">
      <View className="gap-2">
        {area !== "emergency_electrical" && (
          <SegmentedControl
            label={t("type")}
            options={requestTypeSchema.options.map((value) => ({
              value,
              label: translateCommon(`requestType.${value}`),
            }))}
            value={type}
            onChange={changeType}
          />
        )}
        <AreaPicker value={area} onChange={changeArea} />
        <Watch
          control={control}
          name={["title", "description"]}
          render={([title, description]) => (
            <SymptomChips
              label={t(`commonChoices.${type}`)}
              symptoms={listSymptoms(area, type, t)}
              value={{ title, description }}
              onChange={changeText}
            />
          )}
        />
      </View>
      <FormTextField
        control={control}
        name="title"
        label={t("title")}
        placeholder={t("titlePlaceholder")}
        maxCharacters={LIMITS.title.max}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("description")}
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t("description")}
        placeholder={t(`descriptionPlaceholder.${type}`)}
        maxCharacters={LIMITS.description.max}
      />
    </View>
  )
})
