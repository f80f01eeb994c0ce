#!/bin/sh
# Builds what the package ships. npm runs this for `npm pack` and for an install from a git URL.
# Bun runs it too after every install, which is no time to build.
set -e
case "$npm_command" in
  pack | install)
    npm run --silent setup >&2
    npm run --silent build >&2
    bun scripts/bundle-server.ts
    ;;
esac
