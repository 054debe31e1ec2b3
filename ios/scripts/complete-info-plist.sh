#!/bin/bash
# Xcode build phase: adds the entries that depend on the configuration or on .env to the built
# Info.plist.
set -euo pipefail

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
env_path="$SRCROOT/../${ENVFILE:-.env}"

# Metro, the local API and the stand-ins use HTTP.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$plist_path"
fi

# Google redirects to a URL scheme that is the iOS client ID in reverse domain order.
if [[ -f "$env_path" ]]; then
  client_name="$(sed -nE 's/^GOOGLE_IOS_CLIENT_ID *=[^[:alnum:]]*([^.]+)\..*/\1/p' "$env_path")"
  url_types="[{\"CFBundleURLSchemes\": [\"com.googleusercontent.apps.$client_name\"]}]"
  plutil -replace CFBundleURLTypes -json "$url_types" "$plist_path"
fi
