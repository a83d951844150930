"""Both elders start from the same `version`, as they do when each edits offline."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from lampstand.schedules.models import Meeting, Part
from tests.schedules.builders import (
    add_part,
    assign_person,
    edit_meeting,
    edit_part,
    get_part_order,
    move_part,
)
from tests.support import get_error


@pytest.fixture
def version(congregation, elder, admin, draft):
    return congregation.get_version()


def test_title_and_assignee_of_one_part_merge(congregation, elder, admin, draft, version, add_candidate):
    part_id, speaker = draft.part_ids["treasures_talk"], add_candidate()

    edit_part(admin, part_id, title="Comfort", base_version=version)
    assign_person(elder, part_id, speaker, base_version=version)

    part = congregation.get_row(Part, part_id)
    assert (part.title, part.assignee_id) == ("Comfort", speaker.id)


def test_different_fields_of_one_meeting_merge(congregation, elder, admin, draft, version):
    edit_meeting(admin, draft, time="18:30", base_version=version)
    edit_meeting(elder, draft, bibleReading="Isaiah 1", base_version=version)

    meeting = congregation.get_row(Meeting, draft.id)
    assert (meeting.time, meeting.bible_reading) == ("18:30", "Isaiah 1")


def test_second_assignee_of_one_position_is_a_conflict(elder, admin, draft, version, add_candidate):
    part_id = draft.part_ids["treasures_talk"]
    assign_person(admin, part_id, add_candidate(), base_version=version)

    assert get_error(assign_person(elder, part_id, add_candidate(), base_version=version)) == (
        409,
        "conflict",
    )


def test_identical_edits_do_not_conflict(elder, admin, draft, version):
    part_id = draft.part_ids["treasures_talk"]
    edit_part(admin, part_id, title="Comfort", base_version=version)

    assert edit_part(elder, part_id, title="Comfort", base_version=version).status_code == 200


def test_consecutive_edits_of_one_field_from_one_device_do_not_conflict(elder, draft, version):
    part_id = draft.part_ids["treasures_talk"]
    edit_part(elder, part_id, title="First", base_version=version)

    assert edit_part(elder, part_id, title="Second", base_version=version).status_code == 200


def test_simultaneous_additions_are_all_kept(congregation, elder, admin, draft, version):
    with ThreadPoolExecutor(6) as pool:
        list(pool.map(lambda device: add_part(device, draft, base_version=version), [elder, admin] * 3))

    assert len(get_part_order(congregation, draft)) == len(draft.part_ids) + 6


def test_move_keeps_a_part_that_was_added_meanwhile(congregation, elder, admin, draft, version):
    first, second, third, fourth = draft.part_ids.values()
    added = uuid4()
    add_part(admin, draft, id=added, preceding_ids=[first, second, third], base_version=version)

    move_part(elder, draft, first, preceding_ids=[second], base_version=version)

    assert get_part_order(congregation, draft) == [second, first, third, added, fourth]


def test_two_moves_both_apply(congregation, elder, admin, draft, version):
    first, second, third, fourth = draft.part_ids.values()

    move_part(admin, draft, first, preceding_ids=[second], base_version=version)
    move_part(elder, draft, third, preceding_ids=[first, second, fourth], base_version=version)

    assert get_part_order(congregation, draft) == [second, first, fourth, third]


def test_addition_after_a_deleted_part_follows_the_one_before(congregation, elder, admin, draft, version):
    first, second, third, fourth = draft.part_ids.values()
    added = uuid4()
    admin.delete(f"/parts/{second}", base_version=version)

    add_part(elder, draft, id=added, preceding_ids=[first, second], base_version=version)

    assert get_part_order(congregation, draft) == [first, added, third, fourth]


@pytest.mark.parametrize("target", ["part", "meeting"])
def test_deleting_what_was_edited_meanwhile_is_a_conflict(elder, admin, draft, version, target):
    part_id = draft.part_ids["treasures_talk"]
    edit_part(admin, part_id, title="Comfort", base_version=version)

    response = elder.delete(f"/parts/{part_id}" if target == "part" else draft.path, base_version=version)

    assert get_error(response) == (409, "conflict")


def test_own_edit_does_not_hide_a_conflict_from_a_later_deletion(elder, admin, draft, version):
    part_id = draft.part_ids["treasures_talk"]
    edit_part(admin, part_id, title="Comfort", base_version=version)
    edit_part(elder, part_id, minutes=8, base_version=version)

    assert get_error(elder.delete(f"/parts/{part_id}", base_version=version)) == (409, "conflict")
