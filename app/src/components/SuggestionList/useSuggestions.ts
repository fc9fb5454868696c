import { useState } from "react"
import { useSuggestSlotsQuery } from "services/api/schedulingApi"

const BEST_COUNT = 3

/** Loads a request's suggested slots for a duration. The previous ones stay until those of a new duration arrive. */
export function useSuggestions(
  requestId: string,
  initialDurationMin: number,
  isEnabled: boolean
) {
  const [chosenDurationMin, setChosenDurationMin] = useState<number>()
  const [isExpanded, setIsExpanded] = useState(false)
  const durationMin = chosenDurationMin ?? initialDurationMin
  const query = useSuggestSlotsQuery(
    { params: { id: requestId }, query: { durationMin } },
    { skip: !isEnabled }
  )
  const isLoading = query.isFetching && !query.currentData
  const suggestions = (isLoading ? query.data : query.currentData)?.items
  const bestSuggestions = suggestions?.slice(0, BEST_COUNT)

  return {
    query,
    isLoading,
    durationMin,
    setDurationMin: (minutes: number) => setChosenDurationMin(minutes),
    bestSuggestions: bestSuggestions ?? [],
    /** Undefined until the first reply. */
    visibleSuggestions: isExpanded ? suggestions : bestSuggestions,
    canExpand: !isExpanded && (suggestions?.length ?? 0) > BEST_COUNT,
    expandSuggestions: () => setIsExpanded(true),
    resetSuggestions() {
      setChosenDurationMin(undefined)
      setIsExpanded(false)
    },
  }
}

export type Suggestions = ReturnType<typeof useSuggestions>
