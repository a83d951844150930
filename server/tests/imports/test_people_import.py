import pytest

from lampstand.imports.records import split_full_name
from lampstand.people.models import Group, Person, Role
from lampstand.reports.models import PioneerEnrolment
from tests.imports.builders import build_body, get_preview, import_file, list_outcomes
from tests.reports.builders import lock_month

SPREADSHEET = """Hillside list;;;;
Last name;First name;Gender;Group;Pioneer
Böhm;Günter;M;East;
Peña ;Lucía;f;Mill Park;Regular
Roux;Chloé;Female;mill park;no
"""

NW_SCHEDULER = """FirstName,LastName,FamilyID,Privilege,PioneerStatus,Regular,Moved,GroupName,\
GroupResponsibility,UseForPrayers,UseForApplyRV
Tom,Vogel,4,E,No,True,False,East,Overseer,True,False
Eva,Vogel,4,PUB,RegularPioneer,True,False,East,None,False,True
Igor,Bąk,0,UBP,No,True,False,West,None,False,False
Kim,Lund,0,No,No,True,False,West,None,False,True
Ben,Hart,0,MS,No,False,True,West,Assistant,True,False
"""

HOURGLASS = """lastname,firstname,fullname,sex,birth,status,inactive,address_id,group_overseer
Eze,Obi,Obi Eze,Male,1970-03-04,Baptized Publisher,,5,Obi Eze
Eze,Ada,Ada Eze,Female,1973-11-02,Regular Pioneer,,5,Obi Eze
Holm,Rita,Rita Holm,Female,1944-01-20,Baptized Publisher,1,6,Obi Eze
"""


def get_people(congregation):
    return {person.first_name: person for person in congregation.list_rows(Person)}


def test_group_names_are_matched_without_case(congregation, elder):
    import_file(elder, SPREADSHEET)

    assert sorted(group.name for group in congregation.list_rows(Group)) == ["East", "Mill Park"]


@pytest.mark.parametrize(
    ("content", "pioneer_name"), [(SPREADSHEET, "Lucía"), (NW_SCHEDULER, "Eva"), (HOURGLASS, "Ada")]
)
def test_pioneer_status_becomes_an_enrolment(congregation, elder, content, pioneer_name):
    import_file(elder, content)

    (enrolment,) = congregation.list_rows(PioneerEnrolment)
    assert enrolment.person_id == get_people(congregation)[pioneer_name].id
    assert (enrolment.category, enrolment.start_month, enrolment.end_month) == ("regular", "2026-12", None)


def test_moved_person_is_skipped(elder):
    assert list_outcomes(get_preview(elder, NW_SCHEDULER)) == ["new", "new", "new", "new", "has_left"]


def test_family_id_forms_a_household_unless_it_is_zero(congregation, elder):
    import_file(elder, NW_SCHEDULER)

    people = get_people(congregation)
    assert people["Tom"].household_id == people["Eva"].household_id is not None
    assert people["Igor"].household_id is None


def test_elder_gets_the_privilege_but_not_the_role(congregation, elder):
    import_file(elder, NW_SCHEDULER)

    person = get_people(congregation)["Tom"]
    assert (person.privileges, person.role) == (["elder"], Role.PUBLISHER)


def test_privilege_no_means_not_a_publisher(congregation, elder):
    import_file(elder, NW_SCHEDULER)

    assert get_people(congregation)["Kim"].publisher_since is None


def test_use_for_columns_set_eligibility(congregation, elder):
    import_file(elder, NW_SCHEDULER)

    assert get_people(congregation)["Eva"].eligibility == ["following_up"]


def test_group_without_a_name_is_named_for_its_overseer(congregation, elder):
    import_file(elder, HOURGLASS)

    (group,) = congregation.list_rows(Group)
    assert (group.name, group.overseer_id) == ("Obi Eze", get_people(congregation)["Obi"].id)


def test_inactive_publisher_is_still_a_member(congregation, elder):
    import_file(elder, HOURGLASS)

    assert get_people(congregation)["Rita"].active


def test_m_beside_h_is_spanish_for_a_woman(congregation, elder):
    import_file(elder, "Nombre,Apellidos,Sexo\nLuis,Vega,H\nRosa,Vega,M\n")

    assert get_people(congregation)["Rosa"].gender == "female"


@pytest.mark.parametrize("content", [SPREADSHEET, NW_SCHEDULER, HOURGLASS])
def test_second_import_changes_nothing(congregation, elder, content):
    import_file(elder, content)
    version = congregation.get_version()

    import_file(elder, content)

    assert congregation.get_version() == version


def test_preview_stores_nothing(congregation, elder):
    get_preview(elder, SPREADSHEET)

    assert len(congregation.list_rows(Person)) == 1


def test_matched_person_gains_only_empty_details(congregation, elder):
    person = congregation.add_person(first_name="Lucía", last_name="Peña", phone="030 5550100")

    import_file(elder, "Name,Phone,Email\nLUCIA PENA,+49 30 5550100,lucia@example.org\n")

    stored = congregation.get_row(Person, person.id)
    assert (stored.last_name, stored.phone, stored.email) == ("Peña", "030 5550100", "lucia@example.org")


@pytest.mark.parametrize(("status", "expected_month"), [("", None), ("Publisher", "2026-12")])
def test_stored_student_becomes_a_publisher_only_if_the_row_says_so(
    congregation, elder, status, expected_month
):
    person = congregation.add_person(first_name="Kim", last_name="Lund", publisher_since=None)

    import_file(elder, f"Name,Status,Pioneer\nKim Lund,{status},no\n")

    assert congregation.get_row(Person, person.id).publisher_since == expected_month


def test_unknown_value_skips_the_row_and_names_the_cell(elder):
    (row,) = get_preview(elder, "Name,Gender\nLucía Peña,blue\n")["rows"]

    assert (row["number"], row["reason"], row["field"], row["value"]) == (
        2,
        "invalid_value",
        "gender",
        "blue",
    )


def test_first_report_is_due_for_the_previous_month(congregation, elder):
    import_file(elder, "Name\nTom Vogel\n")

    assert get_people(congregation)["Tom"].publisher_since == "2026-12"


def test_no_report_is_due_for_a_locked_month(congregation, elder):
    lock_month(elder, "2026-12").raise_for_status()

    import_file(elder, "Name\nTom Vogel\n")

    assert get_people(congregation)["Tom"].publisher_since == "2027-01"


def test_file_past_the_person_limit_stores_nothing(congregation, elder):
    content = "Name,Group\n" + "".join(f"Tom Vogel{index},East\n" for index in range(1000))

    response = elder.post("/imports/people", build_body(content))

    assert response.json()["code"] == "too_many_people"
    assert (len(congregation.list_rows(Person)), congregation.list_rows(Group)) == (1, [])


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Mary Ann Hart", ("Mary Ann", "Hart")),
        ("Bram van der Berg", ("Bram", "van der Berg")),
        ("Vega Ruiz, Rosa", ("Rosa", "Vega Ruiz")),
    ],
)
def test_full_name_is_split(full_name, expected):
    assert split_full_name(full_name) == expected
