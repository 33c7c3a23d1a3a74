#!/bin/sh
# The build phase of the Engine target. Xcode does not inherit the shell's PATH,
# so Node is found the way React Native's own build phase finds it.
set -e

. "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/build-engine.mjs
