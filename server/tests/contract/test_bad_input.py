"""Sends hostile values to every parameter and body field that the OpenAPI file declares."""

import json

import pytest

from tests.contract.operations import OPERATIONS, build_target, get_body_schema, list_leaves

ROUTES_WITH_BODY = [route for route in OPERATIONS if get_body_schema(route)]

BAD_NUMBERS = ["NaN", "Infinity", "1e400", str(2**63), str(-(2**63))]
# As JSON text: NUL and half a surrogate pair, neither of which PostgreSQL stores.
BAD_VALUES = {"string": [r'"a\u0000b"', r'"\ud800"'], "integer": BAD_NUMBERS, "number": BAD_NUMBERS}

BAD_BODIES = {
    "deep nesting": b"[" * 100_000 + b"]" * 100_000,
    "oversize": b'{"name": "' + b"x" * 7_000_001 + b'"}',
    "invalid UTF-8": b'{"name": "\xff"}',
    "truncated": b'{"name":',
    "null": b"null",
    "unknown field": b'{"unknownField": 1}',
}


def nest_value(path, value_text):
    for segment in reversed(path):
        value_text = f"[{value_text}]" if segment == 0 else f"{{{json.dumps(segment)}: {value_text}}}"
    return value_text


def send_raw(device, method, path, **options):
    headers = {
        "Authorization": f"Bearer {device.token}",
        "Content-Type": "application/json",
        "X-Device-Id": "contract-test",
    }
    return device.congregation.client.request(method, path, headers=headers, **options)


def is_field_rejected(response, path):
    field_name = ".".join(map(str, path))
    fields = response.json()["details"].get("fields", []) if response.status_code == 422 else []
    return any(field["field"].startswith(field_name) for field in fields)


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_bad_field_value_is_a_422_that_names_the_field(admin, route):
    accepted_values = [
        (path, value_text)
        for path, json_type in list_leaves(get_body_schema(route))
        for value_text in BAD_VALUES[json_type]
        if not is_field_rejected(
            send_raw(admin, *build_target(route), content=nest_value(path, value_text)), path
        )
    ]

    assert accepted_values == []


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_malformed_body_is_a_4xx(admin, route):
    statuses = {
        name: send_raw(admin, *build_target(route), content=body).status_code
        for name, body in BAD_BODIES.items()
    }

    assert {name: status for name, status in statuses.items() if not 400 <= status < 500} == {}


@pytest.mark.parametrize("route", [route for route in OPERATIONS if OPERATIONS[route].get("parameters")])
def test_bad_parameter_is_never_a_server_error(admin, route):
    failures = []
    for parameter in OPERATIONS[route]["parameters"]:
        for value in [
            "%00",
            "NaN",
            "-1",
            "9" * 30,
            "0000-00",
            "0001-01-01",
            "9999-12",
            "9999-12-31T23:59:59-23:00",
        ]:
            method, path = build_target(route, **{parameter["name"]: value})
            query = f"?{parameter['name']}={value}" if parameter["in"] == "query" else ""
            if send_raw(admin, method, path + query).status_code >= 500:
                failures.append((parameter["name"], value))

    assert failures == []
