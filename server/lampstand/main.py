import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from lampstand.body_limit import BodyLimitMiddleware
from lampstand.config import Settings
from lampstand.database import create_database_engine
from lampstand.errors import ErrorResponse, register_error_handlers
from lampstand.jobs import repeat_periodic_job
from lampstand.operations.app_version import AppVersionMiddleware
from lampstand.operations.logs import RequestLogMiddleware, configure_logging
from lampstand.routes import ROUTERS
from lampstand.sync.transaction import RepeatedWriteError, handle_repeated_write


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Start-up objects live as long as the process, so collections need not scan them during requests.
    gc.freeze()
    # A sync allocates thousands of short-lived records, which the default of 700 would scan many times.
    gc.set_threshold(20_000)
    job = asyncio.create_task(repeat_periodic_job(app.state.engine, settings=app.state.settings))
    yield
    job.cancel()
    app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = FastAPI(
        title="Lampstand",
        version="1.0.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        # With `OTEL_*` variables set, FastAPI would export paths and exception messages: personal data.
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.connection_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AppVersionMiddleware, minimum_version=settings.minimum_app_version)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=2)
    register_error_handlers(app)
    app.exception_handler(RepeatedWriteError)(handle_repeated_write)
    for router in ROUTERS:
        app.include_router(router)
    return app
