import { useState } from "react"
import markUrl from "../assets/mark.svg?url"
import { CalendarSection } from "./CalendarSection"
import { DemoLogins } from "./DemoLogins"
import { NotificationSection } from "./NotificationSection"
import { PhoneSettings } from "./PhoneSettings"
import { Segments } from "./Segments"
import { SentMessages } from "./SentMessages"
import type { WorkbenchPhone } from "./workbenchPhone"
import "./panel.css"

export function Panel({ phones }: { phones: WorkbenchPhone[] }) {
  const [tab, setTab] = useState("customer")
  const phone = phones.find(({ role }) => role === tab)
  const tabs = [
    ...phones.map(({ role, label }) => ({ value: role, label })),
    { value: "sent", label: "Texts and mails" },
  ]

  return (
    <aside className="panel" aria-label="Development panel">
      <header>
        <img src={markUrl} alt="" width={28} height={28} />
        <h1>fusewell</h1>
        <small>Development</small>
      </header>
      <DemoLogins phones={phones} />
      <Segments label="Show" options={tabs} value={tab} onChange={setTab} />
      {phone ? (
        <div key={phone.role}>
          <CalendarSection phone={phone} />
          <NotificationSection device={phone.device} />
          <PhoneSettings phone={phone} />
        </div>
      ) : (
        <SentMessages />
      )}
    </aside>
  )
}
