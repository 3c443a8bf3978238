#!/bin/bash
# An Xcode build phase. It keeps cleartext HTTP out of every configuration but Debug.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# Defines NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/check-release-settings.js

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
