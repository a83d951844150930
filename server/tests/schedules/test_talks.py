from tests.schedules.builders import build_part_input, start_meeting


def add_talk(elder, week_start, outline_number=None, **values):
    talk = build_part_input("public_talk", outlineNumber=outline_number)
    start_meeting(elder, week_start, "weekend", parts=[talk], **values)


def list_talk_dates(elder, **params):
    return [talk["date"] for talk in elder.get("/parts/talks", before="2027-01-01", **params).json()["talks"]]


def test_history_lists_unsynced_years_newest_first(elder):
    for week_start in ["2022-01-03", "2023-01-02", "2027-01-04"]:
        add_talk(elder, week_start)

    assert list_talk_dates(elder) == ["2023-01-08", "2022-01-09"]


def test_history_filters_by_outline_number(elder):
    add_talk(elder, "2022-01-03", 62)
    add_talk(elder, "2023-01-02", 7)

    assert list_talk_dates(elder, outlineNumber=62) == ["2022-01-09"]


def test_history_omits_a_cancelled_meeting(elder):
    add_talk(elder, "2022-01-03", type="cancelled")

    assert list_talk_dates(elder) == []


def test_history_has_50_talks_a_page(elder):
    start_meeting(
        elder, "2022-01-03", "weekend", parts=[build_part_input("outgoing_talk") for _ in range(51)]
    )

    pages = [elder.get("/parts/talks", before="2027-01-01", offset=offset).json() for offset in (0, 50)]

    assert [(len(page["talks"]), page["hasMore"]) for page in pages] == [(50, True), (1, False)]


def test_publisher_cannot_read_the_history(publisher):
    assert publisher.get("/parts/talks", before="2027-01-01").status_code == 403
