"""The benchmark's baseline: a bare FastAPI route that runs `SELECT 1`."""

import os

from fastapi import FastAPI
from sqlmodel import Session, select

from lampstand.database import create_database_engine


def create_app() -> FastAPI:
    app = FastAPI()
    engine = create_database_engine(os.environ["DATABASE_URL"], pool_size=10)

    @app.get("/")
    def select_one() -> int:
        with Session(engine) as database:
            return database.exec(select(1)).one()

    return app
