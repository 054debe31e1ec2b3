#!/bin/bash
# Xcode build phase: embeds the JavaScript bundle in a release build.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

# A debug build loads the entry that AppDelegate.swift names from Metro.
if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(dirname "$SRCROOT")"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT CLI_PATH
export ENTRY_FILE="$PROJECT_ROOT/index.ts"
export BUNDLE_COMMAND=export:embed

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
