import pytest

from lampstand.people.models import Right, Role
from lampstand.territories import territory_index
from tests.territories.builders import (
    add_territory,
    build_ring,
    build_territory_input,
    post_event,
    post_territory,
)


def test_created_territory_syncs_with_its_boundary(elder):
    territory_id = add_territory(elder)

    assert elder.list_records("territoryGeometries") == [
        {"id": str(territory_id), "polygon": {"type": "Polygon", "coordinates": [build_ring()]}}
    ]


@pytest.mark.parametrize(
    ("ring", "expected_code"),
    [
        (build_ring()[:-1], "territory_open"),
        ([[0, 0], [1, 1], [0, 0]], "territory_open"),
        ([[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]], "territory_self_intersecting"),
        ([[0, 0], [1, 1], [2, 2], [0, 0]], "territory_self_intersecting"),
        ([[0, 0], [1, 91], [1, 0], [0, 0]], "territory_invalid_coordinates"),
        ([[0, 0]] * 1002, "invalid_request"),
    ],
)
def test_invalid_boundary_is_refused_with_its_cause(elder, ring, expected_code):
    response = post_territory(elder, ring=ring)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("west", [1, 0.95])
def test_shared_edge_or_overlap_of_five_percent_is_accepted(elder, west):
    add_territory(elder)

    assert post_territory(elder, "15", build_ring(west)).status_code == 200


def test_larger_overlap_is_refused_with_the_other_number(elder):
    add_territory(elder, "14")

    error = post_territory(elder, "15", build_ring(0.94)).json()

    assert (error["code"], error["details"]["otherNumber"]) == ("territory_overlap", "14")


def test_overlap_is_measured_against_the_smaller_polygon(elder):
    add_territory(elder)

    assert post_territory(elder, "15", build_ring(0.5, width=100)).json()["code"] == "territory_overlap"


def test_number_is_unique_in_any_case(elder):
    add_territory(elder, "10A")

    assert post_territory(elder, "10a", build_ring(5)).json()["code"] == "territory_number_taken"


def test_another_congregation_may_use_the_same_number_and_area(elder, other_congregation):
    add_territory(other_congregation.sign_in(other_congregation.add_person(role=Role.ELDER)))

    assert post_territory(elder).status_code == 200


def test_edited_boundary_does_not_overlap_its_previous_version(elder):
    territory_id = add_territory(elder)

    elder.put(f"/territories/{territory_id}", build_territory_input(ring=build_ring(0.1)))

    assert elder.list_records("territoryGeometries")[0]["polygon"]["coordinates"] == [build_ring(0.1)]


def test_stale_edit_is_a_conflict(elder, admin):
    territory_id = add_territory(elder)

    assert (
        admin.put(f"/territories/{territory_id}", build_territory_input(), base_version=1).status_code == 409
    )


def test_deletion_removes_the_boundary_and_history(elder):
    territory_id = add_territory(elder)
    post_event(elder, territory_id, "assigned", elder.person)

    elder.delete(f"/territories/{territory_id}")

    for collection in ("territories", "territoryGeometries", "territoryEvents"):
        assert elder.list_records(collection) == []


@pytest.mark.parametrize(
    ("limit_name", "limit", "expected_code"),
    [("MAX_TERRITORY_COUNT", 1, "too_many_territories"), ("MAX_TOTAL_VERTEX_COUNT", 7, "too_many_vertices")],
)
def test_territory_past_a_limit_is_refused(elder, monkeypatch, limit_name, limit, expected_code):
    monkeypatch.setattr(territory_index, limit_name, limit)
    add_territory(elder)

    assert post_territory(elder, "15", build_ring(1)).json()["code"] == expected_code


def test_elder_without_the_right_cannot_create_a_territory(congregation):
    elder = congregation.sign_in(congregation.add_person(role=Role.ELDER, rights=[Right.PEOPLE]))

    assert post_territory(elder).status_code == 403
