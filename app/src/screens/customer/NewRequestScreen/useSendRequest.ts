import { useAsyncAction } from "hooks/useAsyncAction"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useOutbox } from "hooks/useOutbox"
import { useAppNavigation } from "navigation/useAppNavigation"
import { Keyboard } from "react-native"
import type { SendOutcome } from "services/outbox/createOutbox"
import { v4 as createUuid } from "uuid"
import type { RequestSubmission } from "./requestFormSchema"
import type { RequestForm } from "./useRequestForm"

/** After this, the pending request's screen takes over from the button's spinner. */
const OUTCOME_TIMEOUT_MS = 2500

function waitForOutcome(outcome: Promise<SendOutcome>): Promise<SendOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(
      () => resolve({ status: "pending" }),
      OUTCOME_TIMEOUT_MS
    )
    void outcome.then(resolve).finally(() => clearTimeout(timer))
  })
}

interface SendCallbacks {
  /** Called once the outbox has stored the request. */
  onQueued: () => void
  /** Called when the site is the only invalid field. It has no input for the form to focus. */
  onMissingSite: () => void
}

export function useSendRequest(
  form: RequestForm,
  { onQueued, onMissingSite }: SendCallbacks
) {
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { enqueueItem } = useOutbox()

  async function sendRequest({ address, ...body }: RequestSubmission) {
    Keyboard.dismiss()
    const { clientId, photos } = form.getValues()
    const { outcome } = enqueueItem({
      kind: "request",
      clientId,
      customerId: user.id,
      body,
      photos,
      // Its own `clientId`, since a refused request may return with another address.
      newAddress: address && { ...address, clientId: createUuid() },
    })
    onQueued()

    const result = await waitForOutcome(outcome)
    if (!navigation.isFocused()) return
    if (result.status === "sent") {
      navigation.replace("RequestDetail", { requestId: result.recordId })
    } else {
      navigation.replace("PendingRequest", { clientId })
    }
  }

  const submitForm = form.handleSubmit(sendRequest, (errors) => {
    if (Object.keys(errors).join() === "addressId") onMissingSite()
  })
  return useAsyncAction(() => submitForm())
}
