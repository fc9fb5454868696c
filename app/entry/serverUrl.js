// CommonJS, because Gradle and Xcode also run this check in plain Node.

const HTTPS_URL_PATTERN = /^https:\/\/[\w.-]+(:\d+)?(\/[\w./~-]*)?$/

function assertHttpsUrl(serverUrl = "") {
  if (!HTTPS_URL_PATTERN.test(serverUrl)) {
    throw new Error(
      `FUSEWELL_SERVER_URL must be an https URL such as https://app.example.com, but is "${serverUrl}".`
    )
  }
}

module.exports = { assertHttpsUrl }
