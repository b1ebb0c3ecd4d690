#!/usr/bin/env bash
# Formatting, lint, types and import order of the Python code. `alembic check` runs in pytest.
set -euo pipefail
cd apps/server
export PATH="$PWD/.venv/bin:$PATH"

ruff format --check . ../../dev/server
ruff check . ../../dev/server
mypy
lint-imports
