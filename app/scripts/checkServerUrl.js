const { assertHttpsUrl } = require("../entry/serverUrl")

try {
  assertHttpsUrl(process.argv[2])
} catch (error) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  console.error(`error: ${error.message}`)
  process.exitCode = 1
}
