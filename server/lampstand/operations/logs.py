"""JSON log lines that hold no personal data: no names, codes, tokens, addresses, ids of people or bodies."""

import sys
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict

from lampstand.errors import ApiError, build_error_response

logger = structlog.get_logger()


def describe_exception(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Log an exception's type and stack, but not its message, which can quote a row."""
    if event.pop("exc_info", False) and (error := sys.exception()):
        frames = traceback.extract_tb(error.__traceback__)
        event["error_type"] = type(error).__name__
        event["stack"] = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
    return event


def configure_logging(level: str) -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            describe_exception,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )


class RequestLogMiddleware:
    """Logs each request by its route template, and turns an unexpected exception into a 500.

    Ending the exception here keeps the ASGI server from logging its message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = time.perf_counter()
        status = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception:
            logger.exception("request_failed")
            if status is None:
                error = ApiError(500, "server_error", "The request failed unexpectedly.")
                await build_error_response(error)(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
