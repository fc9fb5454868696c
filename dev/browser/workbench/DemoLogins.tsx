import { formatPhone } from "@fusewell/contract"
import { useState, useTransition } from "react"
import { DEMO_LOGINS, type DemoLogin } from "../../demo/logins"
import type { WorkbenchPhone } from "./workbenchPhone"

export function DemoLogins({ phones }: { phones: WorkbenchPhone[] }) {
  const [isSigningIn, startTransition] = useTransition()
  const [errorMessage, setErrorMessage] = useState("")

  async function signIn(phone: WorkbenchPhone, login: DemoLogin) {
    try {
      await phone.signIn(login.phone)
      setErrorMessage("")
    } catch (error) {
      setErrorMessage(`${login.fullName} could not sign in. ${String(error)}`)
    }
  }

  return (
    <section aria-label="Demo logins">
      <h2>Sign in as</h2>
      <div className="logins">
        {phones.flatMap((phone) =>
          DEMO_LOGINS.filter(({ role }) => role === phone.role).map((login) => (
            <button
              key={login.phone}
              disabled={isSigningIn}
              onClick={() => startTransition(() => signIn(phone, login))}
            >
              <strong>{login.fullName}</strong>
              <small>{login.description}</small>
              <small>{formatPhone(login.phone)}</small>
            </button>
          ))
        )}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <small>
        Or type any valid number: its code arrives as a text on that phone.
      </small>
    </section>
  )
}
