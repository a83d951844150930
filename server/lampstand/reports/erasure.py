from uuid import UUID

from lampstand.reports.enrolments import list_enrolments
from lampstand.reports.models import ServiceReport
from lampstand.sync.write import Write


def erase_person_reports(write: Write, person_id: UUID) -> None:
    """Delete the person's reports and enrolments. Locked months keep the totals stored in their locks."""
    for report in write.list_rows(ServiceReport, ServiceReport.person_id == person_id):
        write.delete_row(report)
    for enrolment in list_enrolments(write, person_id):
        write.delete_row(enrolment)
