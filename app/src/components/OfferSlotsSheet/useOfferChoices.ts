import { LIMITS } from "@fusewell/contract"
import {
  DEFAULT_DURATION_MIN,
  getChoiceKey,
  mergeChoices,
  type SlotChoice,
} from "components/SuggestionList/slotChoice"
import { useSuggestions } from "components/SuggestionList/useSuggestions"
import { useState } from "react"

/** The slots of an offer. Until staff change the selection, it follows the three best suggestions. */
export function useOfferChoices(requestId: string, isEnabled: boolean) {
  const suggestions = useSuggestions(requestId, DEFAULT_DURATION_MIN, isEnabled)
  const [pickedChoices, setPickedChoices] = useState<SlotChoice[]>([])
  const [editedKeys, setEditedKeys] = useState<string[]>()

  const requestedKeys =
    editedKeys ??
    [...pickedChoices, ...suggestions.bestSuggestions]
      .slice(0, LIMITS.maxOfferedSlots)
      .map(getChoiceKey)
  // A suggestion that a colleague books meanwhile leaves the list, and so the selection.
  const selectedChoices = mergeChoices([
    ...(suggestions.visibleSuggestions ?? []),
    ...pickedChoices,
  ]).filter((choice) => requestedKeys.includes(getChoiceKey(choice)))
  const selectedKeys = selectedChoices.map(getChoiceKey)

  function changeDuration(durationMin: number) {
    suggestions.setDurationMin(durationMin)
    setPickedChoices(
      pickedChoices.filter((choice) => selectedChoices.includes(choice))
    )
    setEditedKeys(undefined)
  }

  function toggleChoice(key: string) {
    setEditedKeys(
      selectedKeys.includes(key)
        ? selectedKeys.filter((selectedKey) => selectedKey !== key)
        : [...selectedKeys, key]
    )
  }

  function addChoice(choice: SlotChoice) {
    setPickedChoices([...pickedChoices, choice])
    setEditedKeys([...selectedKeys, getChoiceKey(choice)])
  }

  function resetChoices() {
    suggestions.resetSuggestions()
    setPickedChoices([])
    setEditedKeys(undefined)
  }

  return {
    suggestions: { ...suggestions, setDurationMin: changeDuration },
    pickedChoices,
    selectedChoices,
    selectedKeys,
    toggleChoice,
    addChoice,
    resetChoices,
  }
}
