#!/bin/sh
# An Xcode build phase, run after Info.plist is processed.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  # Metro and the development server use cleartext HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  "$NODE_BINARY" "$SRCROOT/../scripts/checkServerUrl.js" "$FUSEWELL_SERVER_URL"
fi
