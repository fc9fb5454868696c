import type { ExternalApps } from "services/ports/ExternalApps"
import type { SystemUi } from "../system/systemUi"

const BANNER_DURATION_MS = 4000

/** Shows what a phone would open, and never leaves the page. */
export function createExternalApps(systemUi: SystemUi): ExternalApps {
  async function launchApp(app: string, action: string, target: string) {
    systemUi.appLaunches.push({ app, target })
    systemUi.banner.set({
      app,
      text: `${action} ${target}`,
      durationMs: BANNER_DURATION_MS,
    })
  }

  return {
    dialPhone: (phone) => launchApp("Phone", "A phone would call", phone),
    openMaps: (destination) =>
      launchApp("Maps", "A phone would show the way to", destination),
    openUrl: (url) => launchApp("Browser", "A phone would open", url),
  }
}
