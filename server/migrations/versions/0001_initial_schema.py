"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "congregations",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("encrypted_code", sa.String(), nullable=False),
        sa.Column("language", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("midweek_day", sa.Integer(), nullable=False),
        sa.Column("midweek_time", sa.String(), nullable=False),
        sa.Column("weekend_day", sa.Integer(), nullable=False),
        sa.Column("weekend_time", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_congregations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_congregations_code_hash")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("attempt_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("blocked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_updated_at"), "rate_limit_counters", ["updated_at"], unique=False
    )
    op.create_table(
        "applied_writes",
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_applied_writes_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("congregation_id", "idempotency_key", name=op.f("pk_applied_writes")),
    )
    op.create_index(op.f("ix_applied_writes_created_at"), "applied_writes", ["created_at"], unique=False)
    op.create_table(
        "attendance_counts",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("in_person", sa.Integer(), nullable=False),
        sa.Column("online", sa.Integer(), nullable=False),
        sa.CheckConstraint("in_person BETWEEN 0 AND 9999", name=op.f("ck_attendance_counts_in_person")),
        sa.CheckConstraint("online BETWEEN 0 AND 9999", name=op.f("ck_attendance_counts_online")),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_attendance_counts_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_counts")),
        sa.UniqueConstraint(
            "congregation_id", "date", "kind", name=op.f("uq_attendance_counts_congregation_id_date_kind")
        ),
    )
    op.create_index(
        op.f("ix_attendance_counts_congregation_id"), "attendance_counts", ["congregation_id"], unique=False
    )
    op.create_table(
        "groups",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("overseer_id", sa.Uuid(), nullable=True),
        sa.Column("assistant_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_groups_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(op.f("ix_groups_congregation_id"), "groups", ["congregation_id"], unique=False)
    op.create_table(
        "meetings",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.String(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("no_meeting_reason", sa.String(), nullable=False),
        sa.Column("bible_reading", sa.String(), nullable=False),
        sa.Column("classroom_count", sa.Integer(), nullable=False),
        sa.Column("part_order", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint("classroom_count BETWEEN 0 AND 2", name=op.f("ck_meetings_classroom_count")),
        sa.CheckConstraint("date - week_start BETWEEN 0 AND 6", name=op.f("ck_meetings_date")),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_meetings_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meetings")),
        sa.UniqueConstraint(
            "congregation_id", "week_start", "kind", name=op.f("uq_meetings_congregation_id_week_start_kind")
        ),
    )
    op.create_index(op.f("ix_meetings_congregation_id"), "meetings", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_meetings_week_start"), "meetings", ["week_start"], unique=False)
    op.create_table(
        "notification_settings",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("reminder_hours", sa.Integer(), nullable=False),
        sa.Column("muted_categories", sa.ARRAY(sa.String(40)), nullable=False),
        sa.CheckConstraint(
            "reminder_hours BETWEEN 1 AND 168", name=op.f("ck_notification_settings_reminder_hours")
        ),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_notification_settings_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_settings")),
    )
    op.create_index(
        op.f("ix_notification_settings_congregation_id"),
        "notification_settings",
        ["congregation_id"],
        unique=False,
    )
    op.create_table(
        "partition_versions",
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_partition_versions_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("congregation_id", "key", name=op.f("pk_partition_versions")),
    )
    op.create_table(
        "report_reminders",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("sent_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_report_reminders_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_reminders")),
    )
    op.create_index(
        op.f("ix_report_reminders_congregation_id"), "report_reminders", ["congregation_id"], unique=False
    )
    op.create_table(
        "territory_geometries",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("polygon", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_territory_geometries_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territory_geometries")),
    )
    op.create_index(
        op.f("ix_territory_geometries_congregation_id"),
        "territory_geometries",
        ["congregation_id"],
        unique=False,
    )
    op.create_table(
        "people",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.String(), nullable=False),
        sa.Column("last_name", sa.String(), nullable=False),
        sa.Column("gender", sa.String(40), nullable=True),
        sa.Column("role", sa.String(40), nullable=False),
        sa.Column("rights", sa.ARRAY(sa.String(40)), nullable=False),
        sa.Column("privileges", sa.ARRAY(sa.String(40)), nullable=False),
        sa.Column("eligibility", sa.ARRAY(sa.String(40)), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("household_id", sa.Uuid(), nullable=True),
        sa.Column("publisher_since", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_erased", sa.Boolean(), nullable=False),
        sa.Column("personal_code_hash", sa.String(), nullable=True),
        sa.Column("has_signed_in", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_people_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_people_group_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_people")),
        sa.UniqueConstraint(
            "congregation_id", "personal_code_hash", name=op.f("uq_people_congregation_id_personal_code_hash")
        ),
    )
    op.create_index(op.f("ix_people_congregation_id"), "people", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_people_group_id"), "people", ["group_id"], unique=False)
    op.create_table(
        "absences",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_absences_date_order")),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_absences_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_absences_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absences")),
    )
    op.create_index(op.f("ix_absences_congregation_id"), "absences", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_absences_person_id"), "absences", ["person_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(40), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["people.id"],
            name=op.f("fk_audit_entries_author_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_audit_entries_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_audit_entries_person_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_author_id"), "audit_entries", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_congregation_id"), "audit_entries", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_person_id"), "audit_entries", ["person_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("mfa_passed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encrypted_totp_secret", sa.String(), nullable=True),
        sa.Column("passkey_challenge", sa.String(), nullable=True),
        sa.Column("passkey_challenge_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_auth_sessions_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_auth_sessions_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_sessions_congregation_id"), "auth_sessions", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_person_id"), "auth_sessions", ["person_id"], unique=False)
    op.create_table(
        "declines",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.String(40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("is_acknowledged", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_declines_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_declines_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_declines")),
    )
    op.create_index(op.f("ix_declines_congregation_id"), "declines", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_declines_person_id"), "declines", ["person_id"], unique=False)
    op.create_table(
        "duties",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("meeting_kinds", sa.ARRAY(sa.String(40)), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("time", sa.String(), nullable=True),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_duties_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_duties_group_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_duties_person_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duties")),
    )
    op.create_index(op.f("ix_duties_congregation_id"), "duties", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_duties_group_id"), "duties", ["group_id"], unique=False)
    op.create_index(op.f("ix_duties_person_id"), "duties", ["person_id"], unique=False)
    op.create_index(op.f("ix_duties_week_start"), "duties", ["week_start"], unique=False)
    op.create_table(
        "month_locks",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.String(), nullable=False),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("locked_by_id", sa.Uuid(), nullable=True),
        sa.Column("active_publishers", sa.Integer(), nullable=False),
        sa.Column("average_weekend_attendance", sa.Integer(), nullable=True),
        sa.Column("publisher_reports", sa.Integer(), nullable=False),
        sa.Column("publisher_studies", sa.Integer(), nullable=False),
        sa.Column("auxiliary_reports", sa.Integer(), nullable=False),
        sa.Column("auxiliary_hours", sa.Integer(), nullable=False),
        sa.Column("auxiliary_studies", sa.Integer(), nullable=False),
        sa.Column("regular_reports", sa.Integer(), nullable=False),
        sa.Column("regular_hours", sa.Integer(), nullable=False),
        sa.Column("regular_studies", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_month_locks_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["locked_by_id"],
            ["people.id"],
            name=op.f("fk_month_locks_locked_by_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_month_locks")),
        sa.UniqueConstraint("congregation_id", "month", name=op.f("uq_month_locks_congregation_id_month")),
    )
    op.create_index(op.f("ix_month_locks_congregation_id"), "month_locks", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_month_locks_locked_by_id"), "month_locks", ["locked_by_id"], unique=False)
    op.create_table(
        "notices",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["people.id"],
            name=op.f("fk_notices_author_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_notices_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(op.f("ix_notices_author_id"), "notices", ["author_id"], unique=False)
    op.create_index(op.f("ix_notices_congregation_id"), "notices", ["congregation_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_notifications_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["people.id"], name=op.f("fk_notifications_person_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_congregation_id"), "notifications", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_person_id"), "notifications", ["person_id"], unique=False)
    op.create_table(
        "parts",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("song_number", sa.Integer(), nullable=True),
        sa.Column("outline_number", sa.Integer(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("assistant_id", sa.Uuid(), nullable=True),
        sa.Column("classrooms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("speaker_external", sa.String(), nullable=False),
        sa.Column("external_congregation", sa.String(), nullable=False),
        sa.CheckConstraint("minutes BETWEEN 0 AND 120", name=op.f("ck_parts_minutes")),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["people.id"],
            name=op.f("fk_parts_assignee_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["assistant_id"],
            ["people.id"],
            name=op.f("fk_parts_assistant_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_parts_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_parts_meeting_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parts")),
    )
    op.create_index(op.f("ix_parts_assignee_id"), "parts", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_parts_assistant_id"), "parts", ["assistant_id"], unique=False)
    op.create_index(op.f("ix_parts_congregation_id"), "parts", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_parts_meeting_id"), "parts", ["meeting_id"], unique=False)
    op.create_index(op.f("ix_parts_week_start"), "parts", ["week_start"], unique=False)
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("credential_id", sa.String(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_passkeys_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_passkeys_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint(
            "congregation_id", "credential_id", name=op.f("uq_passkeys_congregation_id_credential_id")
        ),
    )
    op.create_index(op.f("ix_passkeys_congregation_id"), "passkeys", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_passkeys_person_id"), "passkeys", ["person_id"], unique=False)
    op.create_table(
        "pioneer_enrolments",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("start_month", sa.String(), nullable=False),
        sa.Column("end_month", sa.String(), nullable=True),
        sa.Column("monthly_goal", sa.Integer(), nullable=False),
        sa.CheckConstraint("category <> 'publisher'", name=op.f("ck_pioneer_enrolments_category")),
        sa.CheckConstraint("end_month >= start_month", name=op.f("ck_pioneer_enrolments_months")),
        sa.CheckConstraint("monthly_goal BETWEEN 1 AND 300", name=op.f("ck_pioneer_enrolments_monthly_goal")),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_pioneer_enrolments_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_pioneer_enrolments_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pioneer_enrolments")),
    )
    op.create_index(
        op.f("ix_pioneer_enrolments_congregation_id"), "pioneer_enrolments", ["congregation_id"], unique=False
    )
    op.create_index(
        op.f("ix_pioneer_enrolments_person_id"), "pioneer_enrolments", ["person_id"], unique=False
    )
    op.create_table(
        "reminders",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.String(40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.String(), nullable=False),
        sa.Column("fire_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_reminders_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["people.id"], name=op.f("fk_reminders_person_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_congregation_id"), "reminders", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_reminders_person_id"), "reminders", ["person_id"], unique=False)
    op.create_index(op.f("ix_reminders_target_id"), "reminders", ["target_id"], unique=False)
    op.create_table(
        "second_factors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_totp_secret", sa.String(), nullable=False),
        sa.Column("last_totp_step", sa.Integer(), nullable=False),
        sa.Column("recovery_code_hashes", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_second_factors_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_second_factors_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_second_factors")),
        sa.UniqueConstraint("person_id", name=op.f("uq_second_factors_person_id")),
    )
    op.create_index(
        op.f("ix_second_factors_congregation_id"), "second_factors", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_second_factors_person_id"), "second_factors", ["person_id"], unique=False)
    op.create_table(
        "service_reports",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.String(), nullable=False),
        sa.Column("counted_month", sa.String(), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("participated", sa.Boolean(), nullable=False),
        sa.Column("studies", sa.Integer(), nullable=False),
        sa.Column("hours", sa.Integer(), nullable=True),
        sa.Column("credit_hours", sa.Integer(), nullable=True),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entered_by_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("counted_month >= month", name=op.f("ck_service_reports_counted_month")),
        sa.CheckConstraint("credit_hours BETWEEN 0 AND 300", name=op.f("ck_service_reports_credit_hours")),
        sa.CheckConstraint("hours BETWEEN 0 AND 300", name=op.f("ck_service_reports_hours")),
        sa.CheckConstraint("studies BETWEEN 0 AND 99", name=op.f("ck_service_reports_studies")),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_service_reports_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["entered_by_id"],
            ["people.id"],
            name=op.f("fk_service_reports_entered_by_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_service_reports_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_reports")),
        sa.UniqueConstraint("person_id", "month", name=op.f("uq_service_reports_person_id_month")),
    )
    op.create_index(
        op.f("ix_service_reports_congregation_id"), "service_reports", ["congregation_id"], unique=False
    )
    op.create_index(
        op.f("ix_service_reports_entered_by_id"), "service_reports", ["entered_by_id"], unique=False
    )
    op.create_index(op.f("ix_service_reports_person_id"), "service_reports", ["person_id"], unique=False)
    op.create_table(
        "shift_repeat_rules",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("start_time", sa.String(), nullable=False),
        sa.Column("end_time", sa.String(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("conductor_id", sa.Uuid(), nullable=True),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("occurrence_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("capacity BETWEEN 1 AND 1000", name=op.f("ck_shift_repeat_rules_capacity")),
        sa.CheckConstraint("start_time < end_time", name=op.f("ck_shift_repeat_rules_times")),
        sa.ForeignKeyConstraint(
            ["conductor_id"],
            ["people.id"],
            name=op.f("fk_shift_repeat_rules_conductor_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_shift_repeat_rules_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_repeat_rules")),
    )
    op.create_index(
        op.f("ix_shift_repeat_rules_conductor_id"), "shift_repeat_rules", ["conductor_id"], unique=False
    )
    op.create_index(
        op.f("ix_shift_repeat_rules_congregation_id"), "shift_repeat_rules", ["congregation_id"], unique=False
    )
    op.create_table(
        "shift_slots",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("start_time", sa.String(), nullable=False),
        sa.Column("end_time", sa.String(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("conductor_id", sa.Uuid(), nullable=True),
        sa.Column("repeat_rule_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("capacity BETWEEN 1 AND 1000", name=op.f("ck_shift_slots_capacity")),
        sa.CheckConstraint("start_time < end_time", name=op.f("ck_shift_slots_times")),
        sa.ForeignKeyConstraint(
            ["conductor_id"],
            ["people.id"],
            name=op.f("fk_shift_slots_conductor_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_shift_slots_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_slots")),
    )
    op.create_index(op.f("ix_shift_slots_conductor_id"), "shift_slots", ["conductor_id"], unique=False)
    op.create_index(op.f("ix_shift_slots_congregation_id"), "shift_slots", ["congregation_id"], unique=False)
    op.create_index(op.f("ix_shift_slots_date"), "shift_slots", ["date"], unique=False)
    op.create_table(
        "territories",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_at", sa.Date(), nullable=True),
        sa.Column("due_at", sa.Date(), nullable=True),
        sa.Column("last_worked_at", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "(assigned_at IS NULL) = (due_at IS NULL)", name=op.f("ck_territories_assignment_dates")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["people.id"],
            name=op.f("fk_territories_assignee_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_territories_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territories")),
        sa.UniqueConstraint("congregation_id", "number", name=op.f("uq_territories_congregation_id_number")),
    )
    op.create_index(op.f("ix_territories_assignee_id"), "territories", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_territories_congregation_id"), "territories", ["congregation_id"], unique=False)
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_device_tokens_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_device_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_device_tokens_congregation_id"), "device_tokens", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False)
    op.create_table(
        "notice_reads",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_notice_reads_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_notice_reads_notice_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["people.id"], name=op.f("fk_notice_reads_person_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notice_reads")),
    )
    op.create_index(
        op.f("ix_notice_reads_congregation_id"), "notice_reads", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_notice_reads_notice_id"), "notice_reads", ["notice_id"], unique=False)
    op.create_index(op.f("ix_notice_reads_person_id"), "notice_reads", ["person_id"], unique=False)
    op.create_table(
        "shift_signups",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_shift_signups_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_shift_signups_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"],
            ["shift_slots.id"],
            name=op.f("fk_shift_signups_slot_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_signups")),
        sa.UniqueConstraint("slot_id", "person_id", name=op.f("uq_shift_signups_slot_id_person_id")),
    )
    op.create_index(
        op.f("ix_shift_signups_congregation_id"), "shift_signups", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_shift_signups_date"), "shift_signups", ["date"], unique=False)
    op.create_index(op.f("ix_shift_signups_person_id"), "shift_signups", ["person_id"], unique=False)
    op.create_index(op.f("ix_shift_signups_slot_id"), "shift_signups", ["slot_id"], unique=False)
    op.create_table(
        "territory_events",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(40), nullable=False),
        sa.Column("at", sa.Date(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_territory_events_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_territory_events_person_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"],
            ["territories.id"],
            name=op.f("fk_territory_events_territory_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territory_events")),
        sa.UniqueConstraint(
            "territory_id", "sequence", name=op.f("uq_territory_events_territory_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_territory_events_congregation_id"), "territory_events", ["congregation_id"], unique=False
    )
    op.create_index(op.f("ix_territory_events_person_id"), "territory_events", ["person_id"], unique=False)
    op.create_index(
        op.f("ix_territory_events_territory_id"), "territory_events", ["territory_id"], unique=False
    )
