#!/bin/sh
# Builds what the package ships. npm runs this for `npm pack` and for an install from a git URL.
# Bun runs it too after every install, which is no time to build.
set -e
case "$npm_command" in
  pack | install)
    # npm lays packages out in its own way, without bun.lock, and Expo cannot build from that.
    [ ! -f node_modules/.package-lock.json ] || rm -rf node_modules apps/*/node_modules packages/*/node_modules
    npm run --silent setup >&2
    npm run --silent build >&2
    bun scripts/bundle-server.ts
    ;;
esac
