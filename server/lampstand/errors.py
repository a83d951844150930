from typing import Any

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException


class ErrorResponse(BaseModel):
    """The body of every error. The app translates `code` and fills the text in from `details`."""

    code: str
    message: str
    details: dict[str, Any]


class ApiError(HTTPException):
    def __init__(self, status_code: int, code: str, message: str, details: dict[str, Any] | None = None):
        super().__init__(status_code, message)
        self.body = ErrorResponse(code=code, message=message, details=details or {})


class NotFoundError(ApiError):
    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(404, "not_found", f"{record_type} {record_id} does not exist.")


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(jsonable_encoder(error.body), error.status_code, error.headers)


def describe_validation_error(error: RequestValidationError) -> ApiError:
    """Name each invalid field without echoing its value, which can be a personal code."""
    fields = [
        {"field": ".".join(str(segment) for segment in issue["loc"][1:]), "message": issue["msg"]}
        for issue in error.errors()
    ]
    message = "; ".join(f"{field['field'] or 'body'}: {field['message']}" for field in fields)
    return ApiError(422, "invalid_request", message, {"fields": fields})


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ApiError):
            return build_error_response(error)
        code = "not_found" if error.status_code == 404 else "invalid_request"
        return build_error_response(ApiError(error.status_code, code, error.detail))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(describe_validation_error(error))

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_request: Request, _error: OperationalError) -> JSONResponse:
        return build_error_response(ApiError(503, "server_unavailable", "The database is unavailable."))
