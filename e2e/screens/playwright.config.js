import { defineConfig } from "@playwright/test"
import baseConfig from "../playwright.config"
import { VARIANTS } from "./support/variants"

export default defineConfig({
  ...baseConfig,
  globalSetup: ["../support/buildApp.js", "./support/contactSheet.js"],
  // One worker runs all of a project's tours, and seeds the demo firm once.
  fullyParallel: false,
  workers: "50%",
  projects: [
    ...Object.entries(VARIANTS).map(([name, variant]) => ({
      name,
      testMatch: "catalogue.screenshots.js",
      use: { variant },
    })),
    { name: "readme", testMatch: "readme.screenshots.js" },
  ],
})
