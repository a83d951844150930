from sqlalchemy import Engine
from sqlmodel import Session, func, update

from lampstand.congregations.models import Congregation


def replace_epochs(engine: Engine) -> None:
    """Invalidate every sync cursor, so that phones drop data that a restored database no longer holds."""
    with Session(engine) as database:
        database.exec(update(Congregation).values(epoch=func.gen_random_uuid()))
        database.commit()
