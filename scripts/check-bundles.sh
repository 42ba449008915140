#!/usr/bin/env bash
# Exports the iOS and Android bundles, and fails if they or the production server hold development code.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/native
# The Hermes compiler has no Linux build for Arm.
bytecode_flag=$([ "$(uname -sm)" = 'Linux aarch64' ] && echo --no-bytecode || true)
EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 npx expo export --platform ios --platform android \
  --source-maps --output-dir "$output_directory" $bytecode_flag

cargo build --manifest-path server/Cargo.toml --bin countersign
development_markers='"/?dev/(preview|phone|seed|fakes)/|/dev/(workspaces|clock)|countersign-demo|northgate\.example'
if grep -rlaE "$development_markers" "$output_directory" server/target/debug/countersign; then
  echo "The files above contain development code: $development_markers" >&2
  exit 1
fi
