import { OWNER, TECHNICIANS } from "../../../dev/demo/staff"

export async function showTeamAgenda({ labels, openApp }) {
  const { common, agenda, office } = labels
  const app = await openApp({ user: OWNER })
  await app.openTab("Agenda")
  await app.captureState("agenda-team")
  await app.captureOverlay("agenda-date", `{{month}}. ${agenda.week.goToDate}`)

  await app.captureScreen("visit", /15:00 –.*Marco/)
  await app.captureOverlay("visit-reschedule", agenda.reschedule.title)
  await app.captureOverlay("visit-reassign", agenda.reassign.title)
  await app.captureOverlay("visit-cancel", agenda.cancel.title)
  await app.captureOverlay("visit-start-early", agenda.visit.start)
  await app.pressButton(agenda.visit.openRequest)
  await app.captureState("staff-request-scheduled")
  await app.pressButton(common.actions.more)
  await app.captureOverlay("staff-correct-phone", office.correctPhone.action)
}

export async function showTechnicianDay({ labels, openApp }) {
  const { common, agenda, sync } = labels
  const app = await openApp({ user: TECHNICIANS.marco })
  await app.openTab("Agenda")
  await app.captureState("agenda-my-day", { isScrollable: true })
  await app.selectOption(/ 7 mar/i)
  await app.captureState("agenda-empty")
  await app.selectOption(/ 4 mar/i)

  await app.pressButton(/11:00 –/)
  await app.captureOverlay("visit-no-access", agenda.noAccess.title)
  // The updates stay in the outbox, which leaves the visit unchanged for other tours.
  await app.phone.setOnline(false)
  await app.captureOverlay("visit-on-my-way", agenda.onWay.update)
  await app.pressButton(agenda.visit.start)
  await app.revealText(sync.outbox.waiting)
  await app.captureState("visit-pending")

  await app.captureScreen("finish-visit", agenda.visit.finish)
  await app.pressButton(agenda.signature.add)
  const pad = app.getControl("img", agenda.signature.pad)
  await pad.dragTo(pad, {
    sourcePosition: { x: 30, y: 120 },
    targetPosition: { x: 250, y: 40 },
    steps: 4,
  })
  await app.captureState("finish-visit-signature")
  await app.pressButton(common.actions.done)
  await app.captureState("finish-visit-signed")
}
