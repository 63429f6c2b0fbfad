"""The HTTP call, response parsing and failure handling that both stores' verifiers share."""

import logging
from typing import Any, NoReturn, TypeVar
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError

from app.subscriptions.errors import StoreUnavailableError

logger = logging.getLogger(__name__)

STORE_TIMEOUT_SECONDS = 5
# Loading the CA certificates blocks the event loop, so it happens once.
_ssl_context = httpx.create_ssl_context()

ModelT = TypeVar("ModelT", bound=BaseModel)


async def send_store_request(method: str, url: str, **options: Any) -> httpx.Response:
    try:
        async with httpx.AsyncClient(verify=_ssl_context, timeout=STORE_TIMEOUT_SECONDS) as client:
            return await client.request(method, url, **options)
    except httpx.HTTPError as error:
        _log_and_raise_outage(httpx.URL(url), type(error).__name__)


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        _log_and_raise_outage(response.url, f"status {response.status_code}")


def parse_store_response(response: httpx.Response, model_class: type[ModelT]) -> ModelT:
    require_success(response)
    try:
        return model_class.model_validate_json(response.content)
    except ValidationError:
        _log_and_raise_outage(response.url, f"an invalid {model_class.__name__}")


def parse_account_id(text: str) -> UUID | None:
    """Return None for the empty value of a purchase that was made outside the app."""
    try:
        return UUID(text)
    except ValueError:
        return None


def _log_and_raise_outage(url: httpx.URL, reason: str) -> NoReturn:
    # Only the host is logged, because the path contains the purchase token.
    logger.error("Request to %s failed with %s", url.host, reason)
    raise StoreUnavailableError from None
