"""The HTTP client for the model provider."""

import httpx

from app.core.settings import ModelSettings

CONNECT_TIMEOUT_SECONDS = 10
MAX_CONNECTIONS = 1000


def create_model_http_client(settings: ModelSettings) -> httpx.AsyncClient:
    api_key = settings.model_api_key
    return httpx.AsyncClient(
        base_url=str(settings.model_base_url),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
        timeout=httpx.Timeout(settings.model_idle_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
        # httpx polls every idle connection for each request, which is CPU-bound under load.
        limits=httpx.Limits(max_connections=MAX_CONNECTIONS, max_keepalive_connections=0),
    )
