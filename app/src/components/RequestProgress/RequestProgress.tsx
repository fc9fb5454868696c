import type { RequestDetail } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { ProgressHeader } from "components/ProgressHeader/ProgressHeader"
import { useRequestWording } from "hooks/useRequestWording"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "hooks/useCurrentUser"
import { countReachedSteps, findEarlyClosure } from "utils/requestProgress"

export function RequestProgress({ request }: { request: RequestDetail }) {
  const { t } = useTranslation("requests")
  const { describeStatus, getRequestTitle } = useRequestWording()
  const { role } = useCurrentUser()
  const closure = findEarlyClosure(request.history)

  return (
    <>
      <ProgressHeader
        title={getRequestTitle(request)}
        area={request.area}
        address={request.address}
        status={describeStatus(request)}
        reachedStepCount={closure ? 0 : countReachedSteps(request.status)}
      />
      {closure?.reason && closure.actorRole !== role ? (
        <Banner
          title={t(`closure.by.${closure.actorRole}`)}
          message={closure.reason}
          className="mx-4 mt-4"
        />
      ) : null}
    </>
  )
}
