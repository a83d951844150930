import re

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from lampstand.errors import ApiError, build_error_response


def parse_version(text: str) -> list[int]:
    """Return the major, minor and patch number. A missing one is 0."""
    return [*map(int, re.findall(r"[0-9]{1,9}", text)), 0, 0, 0][:3]


class AppVersionMiddleware:
    """Answers 426 to an `X-App-Version` below `minimum_version`. Requests without the header pass."""

    def __init__(self, app: ASGIApp, minimum_version: str) -> None:
        self.app = app
        self.minimum_version = minimum_version

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        version = Headers(scope=scope).get("X-App-Version") if scope["type"] == "http" else None
        if version and parse_version(version) < parse_version(self.minimum_version):
            error = ApiError(
                426, "update_required", f"X-App-Version must be at least {self.minimum_version}."
            )
            await build_error_response(error)(scope, receive, send)
        else:
            await self.app(scope, receive, send)
