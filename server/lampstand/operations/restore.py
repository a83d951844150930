from sqlalchemy import Engine
from sqlmodel import Session, func, update

from lampstand.congregations.models import Congregation


def replace_epochs(engine: Engine) -> int:
    """Invalidate every sync cursor, and return the number of congregations.

    Phones then drop the data that a restored database no longer holds.
    """
    with Session(engine) as database:
        result = database.exec(update(Congregation).values(epoch=func.gen_random_uuid()))
        database.commit()
    return result.rowcount
