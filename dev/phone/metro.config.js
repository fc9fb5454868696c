const appConfig = require("../../app/metro.config")

// A debug build loads the index.js of Metro's project root.
module.exports = { ...appConfig, projectRoot: __dirname }
