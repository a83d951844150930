"""Lists the API's operations from the committed OpenAPI file."""

import json
import re
from pathlib import Path
from uuid import uuid4

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

# By "METHOD /path/{template}".
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def build_target(route, **path_values):
    """Return the method and a path of `route`. Parameters that are not given get an unused id or a month."""
    method, template = route.split()
    defaults = {"month": "2026-12"}
    return method, re.sub(
        r"{(\w+)}", lambda match: (defaults | path_values).get(match[1], str(uuid4())), template
    )


def get_body_schema(route):
    return (
        OPERATIONS[route].get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema")
    )


def list_leaves(schema, path=()):
    """Yield the path and the JSON type of every string and number that `schema` allows."""
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    for alternative in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from list_leaves(alternative, path)
    for name, property_schema in schema.get("properties", {}).items():
        yield from list_leaves(property_schema, (*path, name))
    for item_schema in [schema["items"]] if "items" in schema else schema.get("prefixItems", [])[:1]:
        yield from list_leaves(item_schema, (*path, 0))
    if schema.get("type") in ("string", "integer", "number"):
        yield path, schema["type"]
