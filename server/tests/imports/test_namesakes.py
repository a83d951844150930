"""Rows of a people file whose name is also that of another row or of a stored person."""

import pytest

from lampstand.people.models import Person
from tests.imports.builders import get_preview, import_file, list_outcomes


def test_repeated_name_is_skipped(elder):
    assert list_outcomes(get_preview(elder, "Name\nTom Vogel\ntom  vogel\n")) == ["new", "duplicate_row"]


FATHER_AND_SON = "Name,Privilege\nTom Vogel,Elder\nTom Vogel,Publisher\n"


def test_rows_with_one_name_and_different_details_are_two_people(elder):
    assert list_outcomes(get_preview(elder, FATHER_AND_SON)) == ["new", "new"]


def test_people_with_one_name_are_not_imported_twice(elder):
    import_file(elder, FATHER_AND_SON)

    assert list_outcomes(get_preview(elder, FATHER_AND_SON)) == ["ambiguous_name", "ambiguous_name"]


def test_existing_person_matches_only_the_first_row_with_their_name(congregation, elder):
    congregation.add_person(first_name="Tom", last_name="Vogel")

    assert list_outcomes(get_preview(elder, FATHER_AND_SON)) == ["matched", "duplicate_row"]


def test_name_of_two_existing_people_is_skipped(congregation, elder):
    congregation.add_person(first_name="Tom", last_name="Vogel")
    congregation.add_person(first_name="Tom", last_name="Vogel")

    assert list_outcomes(get_preview(elder, "Name\nTom Vogel\n")) == ["ambiguous_name"]


@pytest.mark.parametrize(
    ("header", "value"), [("Gender", "female"), ("Phone", "030 5550199"), ("Email", "junior@example.org")]
)
def test_row_that_contradicts_a_stored_person_is_skipped_and_names_the_field(
    congregation, elder, header, value
):
    details = {"gender": "male", "phone": "030 5550100", "email": "kim@example.org"}
    congregation.add_person(first_name="Kim", last_name="Lund", **details)

    (row,) = get_preview(elder, f"Name,{header}\nKim Lund,{value}\n")["rows"]

    assert (row["reason"], row["field"]) == ("different_details", header.lower())


def test_stored_person_gains_no_detail_of_a_namesake(congregation, elder):
    person = congregation.add_person(first_name="Tom", last_name="Vogel", phone="030 5550100")

    import_file(elder, "Name,Phone,Email\nTom Vogel,030 5550199,junior@example.org\n")

    assert congregation.get_row(Person, person.id).email == ""


def test_equal_email_outweighs_a_changed_phone_number(congregation, elder):
    congregation.add_person(first_name="Tom", last_name="Vogel", phone="030 5550100", email="tom@example.org")

    preview = get_preview(elder, "Name,Phone,Email\nTom Vogel,030 5550199,Tom@example.org\n")

    assert list_outcomes(preview) == ["matched"]


def test_stored_namesakes_are_told_apart_by_their_phone_numbers(elder):
    content = "Name,Phone\nTom Vogel,030 5550100\nTom Vogel,030 5550199\n"
    import_file(elder, content)

    assert list_outcomes(get_preview(elder, content)) == ["matched", "matched"]


def test_name_of_a_deactivated_person_is_skipped(congregation, elder):
    congregation.add_person(first_name="Tom", last_name="Vogel", active=False)

    assert list_outcomes(get_preview(elder, "Name\nTom Vogel\n")) == ["deactivated"]
