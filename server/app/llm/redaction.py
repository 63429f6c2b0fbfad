"""Keeps journal text out of the logs."""

import logging
import traceback
from collections.abc import AsyncIterator

from app.core.error_handlers import convert_to_api_error
from app.core.errors import ApiError, InternalError

logger = logging.getLogger(__name__)

# At the DEBUG level, uvicorn logs the payload of every WebSocket frame.
logging.getLogger("uvicorn.error").addFilter(lambda record: record.levelno != logging.DEBUG)


def redact_error(error: Exception) -> ApiError:
    """Convert `error`. An unexpected one is logged without its message, which can quote input."""
    api_error = convert_to_api_error(error)
    if isinstance(api_error, InternalError):
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("AI request failed with %s\n%s", type(error).__name__, stack)
    return api_error


async def redact_route_errors() -> AsyncIterator[None]:
    """A route dependency that stops an exception before uvicorn logs its message."""
    try:
        yield
    except Exception as error:
        raise redact_error(error) from None
