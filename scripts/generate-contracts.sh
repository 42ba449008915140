#!/usr/bin/env bash
# Regenerates server/.sqlx, server/openapi.json and the app's API types from the server's source.
set -euo pipefail
cd "$(dirname "$0")/../server"

mkdir -p target
schema_database="sqlite:$PWD/target/schema.db"
rm -f target/schema.db*
sqlx database setup --database-url "$schema_database" >/dev/null
cargo sqlx prepare --workspace --database-url "$schema_database" -- --all-targets
cargo run --quiet --bin countersign -- openapi >target/openapi.json
mv target/openapi.json openapi.json

cd ..
npx openapi-typescript server/openapi.json --output src/api/schema.ts --root-types --root-types-no-schema-prefix
npx tsx scripts/write-text-limits.ts
