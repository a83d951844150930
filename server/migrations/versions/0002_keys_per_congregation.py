"""Make ids unique per congregation: every key of a congregation's table starts with `congregation_id`."""

from alembic import op

revision = "0002"
down_revision = "0001"

TABLES = [
    "absences",
    "attendance_counts",
    "audit_entries",
    "auth_sessions",
    "declines",
    "device_tokens",
    "duties",
    "groups",
    "meetings",
    "month_locks",
    "notice_reads",
    "notices",
    "notification_settings",
    "notifications",
    "parts",
    "passkeys",
    "people",
    "pioneer_enrolments",
    "reminders",
    "report_reminders",
    "second_factors",
    "service_reports",
    "shift_repeat_rules",
    "shift_signups",
    "shift_slots",
    "territories",
    "territory_events",
    "territory_geometries",
]

# Table, column, referenced table, and whether the column is nullable.
REFERENCES = [
    ("absences", "person_id", "people", False),
    ("audit_entries", "author_id", "people", True),
    ("audit_entries", "person_id", "people", True),
    ("auth_sessions", "person_id", "people", False),
    ("declines", "person_id", "people", False),
    ("device_tokens", "session_id", "auth_sessions", False),
    ("duties", "group_id", "groups", True),
    ("duties", "person_id", "people", True),
    ("month_locks", "locked_by_id", "people", True),
    ("notice_reads", "notice_id", "notices", False),
    ("notice_reads", "person_id", "people", False),
    ("notices", "author_id", "people", False),
    ("notifications", "person_id", "people", False),
    ("parts", "assignee_id", "people", True),
    ("parts", "assistant_id", "people", True),
    ("parts", "meeting_id", "meetings", False),
    ("passkeys", "person_id", "people", False),
    ("people", "group_id", "groups", True),
    ("pioneer_enrolments", "person_id", "people", False),
    ("reminders", "person_id", "people", False),
    ("second_factors", "person_id", "people", False),
    ("service_reports", "entered_by_id", "people", True),
    ("service_reports", "person_id", "people", False),
    ("shift_repeat_rules", "conductor_id", "people", True),
    ("shift_signups", "person_id", "people", False),
    ("shift_signups", "slot_id", "shift_slots", False),
    ("shift_slots", "conductor_id", "people", True),
    ("territories", "assignee_id", "people", True),
    ("territory_events", "person_id", "people", False),
    ("territory_events", "territory_id", "territories", False),
]

UNIQUE_KEYS = {
    "second_factors": ["person_id"],
    "service_reports": ["person_id", "month"],
    "shift_signups": ["slot_id", "person_id"],
    "territory_events": ["territory_id", "sequence"],
}


def upgrade() -> None:
    for table, column, _referenced_table, _is_nullable in REFERENCES:
        op.drop_constraint(f"fk_{table}_{column}", table)
    for table in TABLES:
        op.drop_constraint(f"pk_{table}", table)
        op.create_primary_key(f"pk_{table}", table, ["congregation_id", "id"])
        # The primary key now serves its queries.
        op.drop_index(f"ix_{table}_congregation_id")
    for table, columns in UNIQUE_KEYS.items():
        suffix = "_".join(columns)
        op.drop_constraint(f"uq_{table}_{suffix}", table)
        op.create_unique_constraint(
            f"uq_{table}_congregation_id_{suffix}", table, ["congregation_id", *columns]
        )
    for table, column, referenced_table, is_nullable in REFERENCES:
        op.create_foreign_key(
            f"fk_{table}_{column}",
            table,
            referenced_table,
            ["congregation_id", column],
            ["congregation_id", "id"],
            ondelete=f"SET NULL ({column})" if is_nullable else "CASCADE",
            deferrable=True,
            initially="DEFERRED",
        )
