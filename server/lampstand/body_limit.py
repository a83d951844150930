from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lampstand.errors import ApiError

MAX_BODY_BYTES = 1_000_000
# Routes under `/imports` carry a file of up to 5 MB as Base64.
MAX_IMPORT_BODY_BYTES = 7_000_000


class BodyLimitMiddleware:
    """Stops reading a request body with a 413 as soon as it exceeds the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        limit = MAX_IMPORT_BODY_BYTES if scope.get("path", "").startswith("/imports/") else MAX_BODY_BYTES
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > limit:
                raise ApiError(413, "body_too_large", f"The body exceeds {limit} bytes.", {"limit": limit})
            return message

        await self.app(scope, receive_within_limit, send)
