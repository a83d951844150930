from datetime import date

import pytest

from lampstand.imports.months import parse_month
from lampstand.people.models import Person
from lampstand.reports.models import PioneerEnrolment, ServiceReport
from tests.imports.builders import build_body, build_workbook, get_preview, import_file, list_outcomes
from tests.reports.builders import build_report_body, lock_month

HEADER = "FirstName,LastName,Date,SharedInMinistry,BibleStudies,AP,Hours,Credit,Remarks\n"


@pytest.fixture(autouse=True)
def person(congregation):
    return congregation.add_person(first_name="Eva", last_name="Vogel", publisher_since="2026-12")


def build_file(*rows):
    return HEADER + "".join(f"Eva,Vogel,{row}\n" for row in rows)


def test_report_is_stored_in_its_own_month(congregation, admin):
    import_file(admin, build_file("2026-9,True,3,False,40,20,Hall repairs"), "reports")

    (report,) = congregation.list_rows(ServiceReport)
    assert (report.month, report.counted_month, report.category) == ("2026-09", "2026-09", "regular")
    assert (report.studies, report.hours, report.credit_hours, report.comment) == (3, 40, 20, "Hall repairs")


@pytest.mark.parametrize(
    "content",
    [
        "Last name,First name,Month,Category,Participated,Hours,Credit hours\n"
        "Vogel,Eva,2026-09,Special pioneer or missionary,Yes,90,5",
        "Apellidos;Nombre;Mes;Categoría;Participó;Horas;Crédito de horas\n"
        "Vogel;Eva;2026-09;Precursor especial o misionero;Sí;90;5",
    ],
)
def test_own_csv_export_is_read(congregation, admin, content):
    import_file(admin, content, "reports")

    (report,) = congregation.list_rows(ServiceReport)
    assert (report.category, report.hours, report.credit_hours) == ("special", 90, 5)


def test_imported_report_reaches_a_phone_that_synced_before(admin, elder):
    cursor = elder.sync()["cursor"]

    import_file(admin, build_file("2026-12,True,3,False,,,"), "reports")

    (report,) = elder.sync(cursor)["partitions"]["reports:2026-12"]["serviceReports"]
    assert (report["studies"], report["enteredById"]) == (3, str(admin.person.id))


def test_edit_that_predates_an_imported_report_is_a_conflict(congregation, admin, elder, person):
    base_version = congregation.get_version()
    import_file(admin, build_file("2026-12,True,3,False,,,"), "reports")

    response = elder.post("/reports", build_report_body(person), base_version=base_version)

    assert response.json()["code"] == "conflict"


def test_report_for_a_name_of_two_people_is_skipped(congregation, admin):
    congregation.add_person(first_name="Eva", last_name="Vogel")

    preview = get_preview(admin, build_file("2026-9,True,1,False,,,"), "reports")

    assert list_outcomes(preview) == ["ambiguous_name"]


def test_report_without_participation_is_stored(congregation, admin):
    import_file(admin, build_file("2026-10,False,0,False,,,"), "reports")

    assert [report.participated for report in congregation.list_rows(ServiceReport)] == [False]


def test_consecutive_auxiliary_months_become_one_enrolment(congregation, admin):
    import_file(admin, build_file("2026-9,True,0,True,30,,", "2026-10,True,0,True,31,,"), "reports")

    (enrolment,) = congregation.list_rows(PioneerEnrolment)
    assert (enrolment.category, enrolment.start_month, enrolment.end_month) == (
        "auxiliary",
        "2026-09",
        "2026-10",
    )


def test_hours_from_when_everyone_reported_them_make_no_pioneer(congregation, admin):
    import_file(admin, build_file("2023-5,True,0,False,8,,"), "reports")

    assert congregation.list_rows(PioneerEnrolment) == []


def test_earlier_report_moves_the_first_expected_month(congregation, admin, person):
    import_file(admin, build_file("2026-9,True,0,False,,,"), "reports")

    assert congregation.get_row(Person, person.id).publisher_since == "2026-09"


def test_existing_report_is_not_overwritten(congregation, admin):
    import_file(admin, build_file("2026-9,True,1,False,,,"), "reports")

    import_file(admin, build_file("2026-9,True,5,False,,,"), "reports")

    assert [report.studies for report in congregation.list_rows(ServiceReport)] == [1]


def test_locked_month_gets_no_report(congregation, admin):
    lock_month(admin, "2026-09").raise_for_status()

    import_file(admin, build_file("2026-9,True,1,False,,,", "2026-10,True,1,False,,,"), "reports")

    assert [report.month for report in congregation.list_rows(ServiceReport)] == ["2026-10"]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Nora,Nobody,2026-9,True,1,False,,,", "unknown_person"),
        ("Eva,Vogel,,True,1,False,,,", "missing_month"),
        ("Eva,Vogel,2026-13,True,1,False,,,", "invalid_value"),
        ("Eva,Vogel,2027-2,True,1,False,,,", "month_out_of_range"),
        ("Eva,Vogel,2026-9,True,120,False,,,", "invalid_value"),
        ("Eva,Vogel,2026-9,True,1,True,30.5,,", "invalid_value"),
        ("Eva,Vogel,2026-9,False,1,False,,,", "contradictory_report"),
        ("Eva,Vogel,2026-9,,,,,,", "empty_report"),
    ],
)
def test_unusable_row_is_skipped_with_its_reason(admin, row, expected_reason):
    assert list_outcomes(get_preview(admin, HEADER + row, "reports")) == [expected_reason]


def test_second_row_for_a_month_is_skipped(admin):
    content = build_file("2026-9,True,1,False,,,", "September 2026,True,2,False,,,")

    assert list_outcomes(get_preview(admin, content, "reports")) == ["new", "duplicate_row"]


@pytest.mark.parametrize(
    "text",
    ["2026-9", "2026/09/01", "202609", "09/2026", "1.9.2026", "01.09.26", "30/09/2026", "9/30/2026", "Sep-26",
     "Sept. 1, 2026", "1 de septiembre de 2026", "2026-09-01T00:00:00Z", "46266"],
)  # fmt: skip
def test_month_spelling_is_read(text):
    assert parse_month(text, None) == "2026-09"


def test_workbook_date_cell_is_read(admin):
    content = build_workbook(
        Reports=[["Name", "Month", "Participated"], ["Eva Vogel", date(2026, 9, 1), True]]
    )

    assert get_preview(admin, content, "reports")["rows"][0]["month"] == "2026-09"


def test_ambiguous_date_is_not_guessed(admin):
    response = admin.post("/imports/reports", build_body(build_file("01/09/2026,True,1,False,,,")))

    assert response.json()["code"] == "import_incomplete"


@pytest.mark.parametrize(
    ("date_order", "expected_month"), [("day_first", "2026-09"), ("month_first", "2026-01")]
)
def test_date_order_resolves_an_ambiguous_date(admin, date_order, expected_month):
    preview = get_preview(admin, build_file("01/09/2026,True,1,False,,,"), "reports", dateOrder=date_order)

    assert preview["rows"][0]["month"] == expected_month


def test_one_unambiguous_date_decides_the_order_of_the_column(admin):
    content = build_file("9/1/2026,True,1,False,,,", "10/31/2026,True,1,False,,,")

    assert [row["month"] for row in get_preview(admin, content, "reports")["rows"]] == ["2026-09", "2026-10"]
