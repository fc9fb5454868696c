import { act, renderHook } from "@testing-library/react-native"
import { UiProviders } from "components/UiProviders/UiProviders"
import { useZodForm } from "hooks/useZodForm"
import * as z from "zod"

const schema = z.object({ city: z.string().min(1) })

function Wrapper({ children }) {
  return <UiProviders language="en">{children}</UiProviders>
}

/** Submits a form whose `values` change to `nextValues` while it validates. */
async function submitDuringReset(nextValues) {
  const { result, rerender } = renderHook(
    (values) => useZodForm(schema, { values }),
    { initialProps: { city: "Bologna" }, wrapper: Wrapper }
  )
  const onValid = jest.fn()
  const onInvalid = jest.fn()

  let submission
  act(() => {
    submission = result.current.handleSubmit(onValid, onInvalid)()
  })
  rerender(nextValues)
  await act(() => submission)
  return { onValid, onInvalid }
}

test("a submit is sent once when new values arrive during its validation", async () => {
  const { onValid } = await submitDuringReset({ city: "Imola" })

  expect(onValid.mock.calls.map(([fields]) => fields)).toEqual([
    { city: "Imola" },
  ])
})

test("a submit is refused once when those values are invalid", async () => {
  const { onInvalid } = await submitDuringReset({ city: "" })

  expect(onInvalid).toHaveBeenCalledTimes(1)
})
