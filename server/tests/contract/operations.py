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
    """Return the method and a path of `route`. Parameters that are not given get a valid value."""
    method, template = route.split()
    defaults = {"month": "2026-12", "day": "2027-01-07", "kind": "midweek"}
    return method, re.sub(
        r"{(\w+)}", lambda match: (defaults | path_values).get(match[1], str(uuid4())), template
    )


def get_body_schema(route):
    return (
        OPERATIONS[route].get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema")
    )


def resolve_schema(schema):
    reference = schema.get("$ref")
    return OPENAPI["components"]["schemas"][reference.rpartition("/")[2]] if reference else schema


def send_raw(client, token, method, path, *, headers=None, **options):
    """Send a request without encoding its body. A `token` of None sends no Authorization header."""
    default_headers = {"Content-Type": "application/json", "X-Device-Id": str(uuid4())}
    if token:
        default_headers["Authorization"] = f"Bearer {token}"
    return client.request(method, path, headers=default_headers | (headers or {}), **options)
