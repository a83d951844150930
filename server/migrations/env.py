import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import ARRAY, Enum
from sqlmodel import AutoString, SQLModel
from sqlmodel.sql.sqltypes import UTCDateTime

import lampstand.main  # noqa: F401 - importing the app registers every table model.
from lampstand.database import create_database_engine


def render_item(item_type: str, item: Any, _context: object) -> str | Literal[False]:
    """Render column types as plain SQLAlchemy types, so that migrations do not depend on the models."""
    if item_type != "type":
        return False
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    if isinstance(item, Enum):
        return f"sa.String({item.length})"
    if isinstance(item, ARRAY) and (element := render_item(item_type, item.item_type, _context)):
        return f"sa.ARRAY({element})"
    return False


engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata, render_item=render_item)
    context.run_migrations()
engine.dispose()
