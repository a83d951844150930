from lampstand.absences.routes import router as absences_router
from lampstand.admin.routes import router as admin_router
from lampstand.assignments.routes import router as assignments_router
from lampstand.audit.routes import router as audit_router
from lampstand.auth.routes import router as auth_router
from lampstand.congregations.routes import router as congregations_router
from lampstand.duties.routes import router as duties_router
from lampstand.groups.routes import router as groups_router
from lampstand.imports.routes import router as imports_router
from lampstand.notices.routes import router as notices_router
from lampstand.notifications.routes import router as notifications_router
from lampstand.operations.routes import router as operations_router
from lampstand.people.routes import router as people_router
from lampstand.reports.routes import router as reports_router
from lampstand.schedules.routes import router as schedules_router
from lampstand.shifts.routes import router as shifts_router
from lampstand.sync.routes import router as sync_router
from lampstand.territories.routes import router as territories_router

# A request is matched against these in order, so the busiest come first.
ROUTERS = [
    sync_router,
    schedules_router,
    duties_router,
    shifts_router,
    reports_router,
    notifications_router,
    absences_router,
    admin_router,
    assignments_router,
    audit_router,
    auth_router,
    congregations_router,
    groups_router,
    imports_router,
    notices_router,
    operations_router,
    people_router,
    territories_router,
]
