"""The committed OpenAPI file, and its routes. Lint fails if the file is stale."""

import json
from dataclasses import dataclass

from dev.database import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    operation: dict

    @property
    def name(self):
        return self.operation["operationId"]

    @property
    def parameters(self):
        return self.operation.get("parameters", [])

    def __str__(self):
        return f"{self.method} {self.path}"


ROUTES = [
    Route(method.upper(), path, operation)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
]


def resolve_schema(schema):
    """Return the component that `schema` refers to, or `schema` itself if it is inline."""
    if "$ref" not in schema:
        return schema
    component_name = schema["$ref"].removeprefix("#/components/schemas/")
    return OPENAPI["components"]["schemas"][component_name]
