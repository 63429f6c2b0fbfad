"""Typed errors that carry their HTTP status and their machine-readable code."""

from typing import Any, ClassVar, Literal

from typing_extensions import TypeAliasType

from app.core.schemas import ApiModel

ErrorCode = TypeAliasType(
    "ErrorCode",
    Literal[
        "invalid_request",
        "not_found",
        "rate_limited",
        "service_unavailable",
        "internal_error",
        "unauthorized",
        "invalid_credentials",
        "underage",
        "birth_year_required",
        "persona_locked",
        "message_too_long",
        "message_limit_reached",
        "interpretation_limit_reached",
        "narrative_limit_reached",
        "fair_use_limit_reached",
        "provider_changed",
        "provider_failed",
        "provider_refused",
        "provider_timeout",
        "purchase_invalid",
        "purchase_owned_by_another_account",
        "store_unavailable",
    ],
)


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Base class of expected failures. `message` never contains text that a user wrote."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    response_model: ClassVar[type[ErrorResponse]] = ErrorResponse
    message: str

    def __init__(self, message: str | None = None) -> None:
        if message is not None:
            self.message = message
        self.headers: dict[str, str] = {}
        super().__init__(self.message)

    def build_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "The request does not match the schema."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Rate limit exceeded. The Retry-After header gives the delay in seconds."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(max(1, retry_after_seconds))


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The database is unavailable."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "The server failed to handle the request."


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the errors that it can raise."""
    responses: dict[int | str, dict[str, Any]] = {}
    for error_class in error_classes:
        codes = [item.code for item in error_classes if item.status_code == error_class.status_code]
        responses[error_class.status_code] = {
            "model": error_class.response_model,
            "description": ", ".join(codes),
        }
    if RateLimitedError in error_classes:
        responses[RateLimitedError.status_code]["headers"] = {
            "Retry-After": {"description": "The delay in seconds.", "schema": {"type": "integer"}}
        }
    return responses
