from lampstand.reports.models import PioneerEnrolment, ServiceReport

TOTALS = {
    "activePublishers": 7,
    "averageWeekendAttendance": None,
    "publisherReports": 2,
    "publisherStudies": 1,
    "auxiliaryReports": 2,
    "auxiliaryHours": 45,
    "auxiliaryStudies": 2,
    "regularReports": 1,
    "regularHours": 40,
    "regularStudies": 3,
}


def build_report_body(person, **values):
    defaults = {"month": "2026-12", "participated": True, "studies": 1, "hours": None, "creditHours": None}
    return {"personId": person.id, "comment": ""} | defaults | values


def send_report(device, **values):
    return device.post("/reports", build_report_body(device.person, **values))


def file_late_report(elder, person, **values):
    return elder.post("/late-reports", build_report_body(person, **values))


def lock_month(elder, month="2026-12", **options):
    return elder.put(f"/report-months/{month}/lock", TOTALS, **options)


def add_enrolment(congregation, person, **values):
    defaults = {"category": "regular", "start_month": "2026-09", "monthly_goal": 50}
    return congregation.add_row(PioneerEnrolment, person_id=person.id, **(defaults | values))


def get_only_report(congregation):
    (report,) = congregation.list_rows(ServiceReport)
    return report
