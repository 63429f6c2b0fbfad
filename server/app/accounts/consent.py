"""Rejects an AI request whose `consentedProvider` is not MODEL_PROVIDER_NAME."""

from typing import Annotated

from fastapi import Depends, Query

from app.context import Context
from app.core.errors import ApiError


class ProviderChangedError(ApiError):
    status_code = 409
    code = "provider_changed"
    message = "consentedProvider differs from the account's modelProviderName."


async def check_consented_provider(
    context: Context,
    # A query parameter, because the WebSocket API cannot set a header.
    provider_name: Annotated[str | None, Query(alias="consentedProvider")] = None,
) -> None:
    if provider_name is not None and provider_name != context.settings.model_provider_name:
        raise ProviderChangedError


CONSENT_CHECK = Depends(check_consented_provider)
