"""Store a notification to everyone as one row. Notifications that exist stay as they are."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "broadcasts",
        sa.Column("changed_version", sa.Integer(), nullable=False),
        sa.Column("changed_by_device_id", sa.String(), nullable=False),
        sa.Column("changed_by_person_id", sa.Uuid(), nullable=True),
        sa.Column("congregation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["congregation_id"],
            ["congregations.id"],
            name=op.f("fk_broadcasts_congregation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("congregation_id", "id", name=op.f("pk_broadcasts")),
    )
