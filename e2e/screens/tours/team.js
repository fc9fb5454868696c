import { OWNER, TECHNICIANS } from "../../../dev/demo/staff"

export async function showTeam({ labels, openApp }) {
  const { team } = labels
  const app = await openApp({ user: OWNER })
  await app.openTab("Profile")
  await app.captureState("staff-profile")
  await app.captureScreen("firm-details", team.firm.title)
  await app.goBack()

  await app.captureScreen("team", team.title)
  await app.captureOverlay("team-add", team.add.title)
  await app.captureScreen("member", TECHNICIANS.chiara.fullName)
  await app.captureOverlay("member-rename", team.member.rename)
  await app.captureOverlay("member-hours", /^[^:]+08:00 – 18:00$/)
  await app.captureOverlay("member-time-off", team.timeOff.add)
  await app.captureOverlay("member-remove", team.member.remove)
}
