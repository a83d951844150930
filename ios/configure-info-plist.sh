#!/bin/sh
# An Xcode build phase that completes the built Info.plist from the build configuration.
set -e

INFO_PLIST="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
GOOGLE_MAPS_API_KEY=$("$NODE_BINARY" "$SRCROOT/../scripts/buildConfig.js" GOOGLE_MAPS_API_KEY)

plutil -replace GMSApiKey -string "$GOOGLE_MAPS_API_KEY" "$INFO_PLIST"

# Metro and the development server use cleartext HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true "$INFO_PLIST"
fi
