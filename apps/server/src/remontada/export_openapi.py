"""Print the OpenAPI document: `python -m remontada.export_openapi > openapi.json`."""

import json
import sys

from remontada.application import create_api

if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_api().openapi(), indent=2) + "\n")
