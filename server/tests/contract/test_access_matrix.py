"""Calls every route of the OpenAPI file as each kind of caller.

Authorization precedes validation, so the requests need no valid body. The callers whose outcome depends
on the records that a request names (another congregation's admin, and a publisher who acts for someone
else) send valid requests in `e2e/contract/access.spec.ts`.
"""

import pytest

from lampstand.people.models import Right, Role
from tests.contract.operations import OPERATIONS, build_target, send_raw
from tests.factories import Device

ADMITTED = "admitted"
DENIAL_CODES = ("session_revoked", "mfa_required", "forbidden")
CALLERS = ("anonymous", "admin before second step", "publisher", "elder without right", "elder", "admin")

# Each row is in the order of CALLERS. Every `Right` has the row "right".
OUTCOMES = {
    "public": (ADMITTED,) * 6,
    "device token": ("session_revoked",) * 6,
    "session": ("session_revoked", ADMITTED, ADMITTED, ADMITTED, ADMITTED, ADMITTED),
    "second step": ("session_revoked", ADMITTED, "forbidden", "forbidden", "forbidden", ADMITTED),
    "member": ("session_revoked", "mfa_required", ADMITTED, ADMITTED, ADMITTED, ADMITTED),
    "elder": ("session_revoked", "mfa_required", "forbidden", ADMITTED, ADMITTED, ADMITTED),
    "right": ("session_revoked", "mfa_required", "forbidden", "forbidden", ADMITTED, ADMITTED),
    "admin": ("session_revoked", "mfa_required", "forbidden", "forbidden", "forbidden", ADMITTED),
}

ROUTES_BY_REQUIREMENT = {
    "public": ["GET /health", "GET /ready", "POST /auth/sign-in", "POST /congregations"],
    "device token": ["GET /notifications/feed"],
    "session": ["POST /auth/sign-out"],
    "second step": [
        "POST /auth/mfa",
        "POST /auth/passkey-challenges",
        "POST /auth/totp/confirmation",
        "POST /auth/totp/enrolment",
    ],
    "member": [
        "GET /sync",
        "GET /reports",
        "POST /reports",
        "POST /absences",
        "PUT /absences/{absence_id}",
        "DELETE /absences/{absence_id}",
        "POST /declines",
        "DELETE /declines/{decline_id}",
        "PUT /notices/{notice_id}/read",
        "POST /notifications/reads",
        "PUT /notifications/device-token",
        "PUT /notifications/settings",
        "POST /shifts/{slot_id}/signups",
        "DELETE /shifts/{slot_id}/signups/{person_id}",
        "POST /territories/{territory_id}/events",
    ],
    "elder": ["GET /parts/talks", "POST /declines/{decline_id}/acknowledgement"],
    Right.SCHEDULES: [
        "POST /weeks",
        "POST /weeks/publish",
        "PATCH /weeks/meetings/{meeting_id}",
        "DELETE /weeks/meetings/{meeting_id}",
        "POST /weeks/meetings/{meeting_id}/unpublish",
        "POST /parts",
        "POST /parts/assignments",
        "PATCH /parts/{part_id}",
        "DELETE /parts/{part_id}",
    ],
    Right.DUTIES: [
        "POST /duties",
        "POST /duties/assignments",
        "PUT /duties/{duty_id}",
        "DELETE /duties/{duty_id}",
    ],
    Right.SHIFTS: ["POST /shifts", "PUT /shifts/{slot_id}", "DELETE /shifts/{slot_id}"],
    Right.TERRITORIES: [
        "POST /territories",
        "PUT /territories/{territory_id}",
        "DELETE /territories/{territory_id}",
        "PUT /territories/{territory_id}/due-date",
        "POST /imports/territories",
        "POST /imports/territories/preview",
    ],
    Right.REPORTS: [
        "POST /late-reports",
        "PUT /report-months/{month}/lock",
        "DELETE /report-months/{month}/lock",
        "POST /report-months/{month}/reminders",
        "PUT /pioneer-enrolments/{enrolment_id}",
        "DELETE /pioneer-enrolments/{enrolment_id}",
        "PUT /attendance/{day}/{kind}",
        "DELETE /attendance/{day}/{kind}",
    ],
    Right.PEOPLE: [
        "POST /people",
        "PUT /people/{person_id}",
        "POST /people/{person_id}/deactivation",
        "DELETE /people/{person_id}/deactivation",
        "POST /eligibility-changes",
        "POST /personal-codes",
        "POST /groups",
        "PUT /groups/{group_id}",
        "DELETE /groups/{group_id}",
        "POST /group-moves",
        "POST /imports/people",
        "POST /imports/people/preview",
    ],
    Right.NOTICES: ["POST /notices", "PUT /notices/{notice_id}", "DELETE /notices/{notice_id}"],
    "admin": [
        "GET /audit-entries",
        "GET /auth/second-factor",
        "POST /auth/passkeys",
        "DELETE /auth/passkeys/{passkey_id}",
        "POST /auth/recovery-codes",
        "PUT /congregation",
        "DELETE /congregation",
        "POST /exports",
        "POST /imports/reports",
        "POST /imports/reports/preview",
        "PUT /people/{person_id}/role",
        "PUT /people/{person_id}/rights",
        "POST /people/{person_id}/erasure",
        "POST /people/{person_id}/second-step-reset",
    ],
}
REQUIREMENTS = {
    route: requirement for requirement, routes in ROUTES_BY_REQUIREMENT.items() for route in routes
}


def create_devices(congregation, requirement):
    """Return a device for each of CALLERS. The two elders differ in exactly the right `requirement`."""
    admin = congregation.add_person(role=Role.ADMIN)
    rights = [right for right in Right if right != requirement] if isinstance(requirement, Right) else []
    people = [
        congregation.add_person(),
        congregation.add_person(role=Role.ELDER, rights=rights),
        congregation.add_person(role=Role.ELDER, rights=list(Right)),
        admin,
    ]
    anonymous_device = Device(congregation, admin, token=None)
    pending_device = congregation.sign_in(admin, is_mfa_passed=False)
    return [anonymous_device, pending_device, *map(congregation.sign_in, people)]


def fetch_outcome(device, route):
    target = build_target(route, person_id=str(device.person.id))
    response = send_raw(device.congregation.client, device.token, *target)
    code = response.json()["code"] if response.is_error else None
    return code if code in DENIAL_CODES else ADMITTED


def test_matrix_lists_exactly_the_routes_of_the_openapi_file():
    assert sorted(REQUIREMENTS) == sorted(OPERATIONS)


@pytest.mark.parametrize(("route", "requirement"), REQUIREMENTS.items())
def test_route_admits_only_the_callers_that_meet_its_requirement(congregation, route, requirement):
    outcomes = [fetch_outcome(device, route) for device in create_devices(congregation, requirement)]

    expected_outcomes = OUTCOMES["right" if isinstance(requirement, Right) else requirement]
    assert dict(zip(CALLERS, outcomes, strict=True)) == dict(zip(CALLERS, expected_outcomes, strict=True))
