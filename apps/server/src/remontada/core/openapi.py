import re

from fastapi import FastAPI
from pydantic.alias_generators import to_camel


class ApiApplication(FastAPI):
    """Publishes path parameters in camelCase, like every other name in the generated client."""

    def openapi(self) -> dict[str, object]:
        document = super().openapi()
        document["paths"] = {
            re.sub(r"(?<=\{)\w+", lambda name: to_camel(name[0]), path): operations
            for path, operations in document["paths"].items()
        }
        for operations in document["paths"].values():
            for operation in operations.values():
                for parameter in operation.get("parameters", []):
                    if parameter["in"] == "path":
                        parameter["name"] = to_camel(parameter["name"])
        return document
