"""Converts exceptions to `{code, message}` responses."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse, Response
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.auth.errors import UnauthorizedError
from app.core.errors import ApiError, InternalError, InvalidRequestError, ServiceUnavailableError

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)
MAX_FIELD_ERROR_COUNT = 10


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        # FastAPI's default body echoes the input, which can be a password or journal text.
        # So can the end of `loc`, which includes dictionary keys.
        field_errors = [
            f"{'.'.join(map(str, item['loc'][:2]))}: {item['type']}" for item in error.errors()
        ]
        return InvalidRequestError("; ".join(field_errors[:MAX_FIELD_ERROR_COUNT]))
    if isinstance(error, IntegrityError):
        if isinstance(error.orig, ForeignKeyViolation):
            # Every foreign key refers to an account, so it was deleted during the request.
            return UnauthorizedError()
        logger.error("Database request failed with %s", type(error.orig).__name__)
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.error("Database request failed with %s", type(error).__name__)
        return ServiceUnavailableError()
    return InternalError()


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    body = api_error.build_response().model_dump()
    return JSONResponse(body, api_error.status_code, api_error.headers)


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    """Handle the errors that Starlette and FastAPI raise before a route runs."""
    if error.status_code == 400:
        return await handle_error(request, InvalidRequestError("The body cannot be parsed."))
    if error.status_code == 413:
        # The same response that RequestBodyLimitMiddleware sends when it knows the length.
        return PlainTextResponse(error.detail, 413)
    code = "not_found" if error.status_code == 404 else "invalid_request"
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    database_errors = (IntegrityError, *DATABASE_OUTAGE_ERRORS)
    for error_class in (ApiError, RequestValidationError, *database_errors, Exception):
        app.exception_handler(error_class)(handle_error)
    app.exception_handler(HTTPException)(handle_http_exception)
