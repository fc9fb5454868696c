// NativeWind runs Tailwind in Metro's project root, where it looks for this file.
module.exports = {
  presets: [require("../../app/tailwind.config")],
  content: ["../../app/src/**/*.{ts,tsx}"],
}
