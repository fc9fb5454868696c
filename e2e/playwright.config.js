import { defineConfig } from "@playwright/test"
import { findChromium } from "./support/chromium"

export default defineConfig({
  testDir: ".",
  globalSetup: "./support/buildApp.js",
  fullyParallel: true,
  // Each worker runs a browser and a server, which keep two cores busy.
  workers: "50%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
})
