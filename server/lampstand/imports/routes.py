from typing import Annotated

from fastapi import APIRouter

from lampstand.auth.access import Access, AdminRead, authorize_read
from lampstand.auth.context import RequestContext
from lampstand.imports.schemas import ImportKind, ImportPreview, ImportRequest
from lampstand.imports.service import plan_import, run_import
from lampstand.people.models import Right
from lampstand.people.routes import PeopleWrite
from lampstand.sync.transaction import AdminWrite, WriteResult, commit_write

router = APIRouter(tags=["imports"])

PeopleRead = Annotated[RequestContext, authorize_read(Access(right=Right.PEOPLE))]


@router.post("/imports/people/preview")
def preview_people_import(context: PeopleRead, body: ImportRequest) -> ImportPreview:
    return plan_import(context, ImportKind.PEOPLE, body)[0]


@router.post("/imports/people")
def import_people(write: PeopleWrite, body: ImportRequest) -> WriteResult:
    run_import(write, ImportKind.PEOPLE, body)
    return commit_write(write)


@router.post("/imports/reports/preview")
def preview_report_import(context: AdminRead, body: ImportRequest) -> ImportPreview:
    return plan_import(context, ImportKind.REPORTS, body)[0]


@router.post("/imports/reports")
def import_reports(write: AdminWrite, body: ImportRequest) -> WriteResult:
    run_import(write, ImportKind.REPORTS, body)
    return commit_write(write)
