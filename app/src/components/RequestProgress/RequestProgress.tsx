import type { RequestDetail } from "@fusewell/contract"
import { ProgressHeader } from "components/ProgressHeader/ProgressHeader"
import { useRequestWording } from "hooks/useRequestWording"
import { countReachedSteps } from "utils/requestProgress"

export function RequestProgress({ request }: { request: RequestDetail }) {
  const { describeStatus, getRequestTitle } = useRequestWording()
  return (
    <ProgressHeader
      title={getRequestTitle(request)}
      area={request.area}
      address={request.address}
      status={describeStatus(request)}
      reachedStepCount={countReachedSteps(request.status)}
    />
  )
}
