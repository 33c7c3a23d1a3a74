#!/bin/sh
# Renders assets/icon/icon.svg into the asset catalog. Requires rsvg-convert.
set -e
cd "$(dirname "$0")/../Checkline/Icons.xcassets"
icon=../../../assets/icon/icon.svg

# Arguments: size and margin in pixels, output file. iOS rounds an app icon
# itself; the Mac icon and the launch image carry their own corners.
render_rounded_icon() {
  sed 's/<rect /<rect rx="22.5" /' "$icon" |
    rsvg-convert --width $(($1 - 2 * $2)) --height $(($1 - 2 * $2)) --left "$2" --top "$2" \
      --page-width "$1" --page-height "$1" --output "$3"
}

rsvg-convert --width 1024 --height 1024 --output AppIcon.appiconset/ios-1024.png "$icon"
for size in 16 32 128 256 512; do
  for scale in 1 2; do
    render_rounded_icon $((size * scale)) $((size * scale * 100 / 1024)) \
      "AppIcon.appiconset/mac-$size@${scale}x.png"
  done
done
for scale in 2 3; do
  render_rounded_icon $((96 * scale)) 0 "LaunchIcon.imageset/launch@${scale}x.png"
done
