"""Sends invalid values to every parameter and body field that the OpenAPI file declares."""

import json
from urllib.parse import quote

import pytest

from tests.contract.operations import OPERATIONS, build_target, get_body_schema, resolve_schema, send_raw

ROUTES_WITH_BODY = [route for route in OPERATIONS if get_body_schema(route)]

# Pairs of a string and a number, as JSON text. PostgreSQL stores neither NUL nor an unpaired surrogate.
BAD_VALUE_PAIRS = [
    (r'"a\u0000b"', "NaN"),
    (r'"\ud800"', "Infinity"),
    (json.dumps("x" * 6000 + "\0"), "1e400"),
    ("{}", str(2**63)),
    ("[]", str(-(2**63))),
]

BAD_BODIES = {
    "deep nesting": b"[" * 100_000 + b"]" * 100_000,
    "oversize": b'{"name": "' + b"x" * 7_000_001 + b'"}',
    "invalid UTF-8": b'{"name": "\xff"}',
    "truncated": b'{"name":',
    "null": b"null",
    "unknown field": b'{"unknownField": 1}',
    "unpaired surrogate in a key": rb'{"\ud800": 1}',
    "unpaired surrogate in a discriminator": rb'{"action": "\ud800"}',
}

BAD_PARAMETER_VALUES = ["\0", "NaN", "-1", "9" * 30, "0000-00", "0001-01-01", "9999-12", "9999-12-31"]

# One dependency declares these for every write route.
WRITE_PARAMETER_NAMES = {"baseVersion", "idempotency-key"}
PARAMETERS = [
    pytest.param(route, parameter, id=f"{route} {parameter['name']}")
    for route, operation in OPERATIONS.items()
    for parameter in operation.get("parameters", [])
    if parameter["name"] not in WRITE_PARAMETER_NAMES or route == "DELETE /notices/{notice_id}"
]


def build_bad_value(schema, bad_pair, path, tag_name=None):
    """Return JSON text with `bad_pair` in each string and number of `schema`, and those fields' paths."""
    schema = resolve_schema(schema)
    if "anyOf" in schema:
        return build_bad_value(schema["anyOf"][0], bad_pair, path)
    if schema["type"] == "array":
        item_text, field_paths = build_bad_value(schema["items"], bad_pair, (*path, "0"))
        return f"[{item_text}]", field_paths
    if schema["type"] == "object":
        value_schema = schema.get("additionalProperties")
        properties = {"0": value_schema} if value_schema else schema["properties"]
        members = {
            name: (json.dumps(member["const"]), [])
            if name == tag_name
            else build_bad_value(member, bad_pair, (*path, name))
            for name, member in properties.items()
        }
        members_text = ", ".join(f'"{name}": {text}' for name, (text, _) in members.items())
        return f"{{{members_text}}}", [field for _, field_paths in members.values() for field in field_paths]
    return bad_pair[schema["type"] in ("integer", "number")], [".".join(path)]


def list_bad_bodies(schema, bad_pair):
    """Return a body for `schema`, or one for each member of a discriminated union."""
    if "discriminator" not in schema:
        return [build_bad_value(schema, bad_pair, ())]
    return [
        build_bad_value({"$ref": reference}, bad_pair, (tag,), schema["discriminator"]["propertyName"])
        for tag, reference in schema["discriminator"]["mapping"].items()
    ]


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_bad_field_value_is_a_422_that_names_the_field(client, admin, route):
    for bad_pair in BAD_VALUE_PAIRS:
        for body, field_paths in list_bad_bodies(get_body_schema(route), bad_pair):
            response = send_raw(client, admin.token, *build_target(route), content=body)

            assert response.status_code == 422
            # Pydantic appends the name of a union's member to the path.
            rejected_paths = [f"{issue['field']}." for issue in response.json()["details"]["fields"]]
            for field_path in field_paths:
                assert any(path.startswith(f"{field_path}.") for path in rejected_paths), field_path


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_malformed_body_is_refused_as_invalid(client, admin, route):
    statuses = {
        name: send_raw(client, admin.token, *build_target(route), content=body).status_code
        for name, body in BAD_BODIES.items()
    }

    assert {name: status for name, status in statuses.items() if status not in (400, 413, 422)} == {}


@pytest.mark.parametrize(("route", "parameter"), PARAMETERS)
def test_bad_parameter_is_never_a_server_error(client, admin, route, parameter):
    name, location = parameter["name"], parameter["in"]
    required_query = {"GET /reports": {"before": "2026-12"}, "GET /parts/talks": {"before": "2026-12-01"}}
    for value in BAD_PARAMETER_VALUES:
        response = send_raw(
            client,
            admin.token,
            *build_target(route, **{name: quote(value)}),
            params=required_query.get(route, {}) | ({name: value} if location == "query" else {}),
            headers={name: value} if location == "header" else {},
        )

        assert response.status_code in (200, 404, 422), value
