import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

from tests.support.ai_requests import MODEL_PATHS, post_request
from tests.support.responses import get_error


@pytest.mark.parametrize("path", MODEL_PATHS)
async def test_consent_for_another_provider_sends_nothing(
    client, create_account, model_provider, path
):
    client.params = {"consentedProvider": "Earlier Provider"}

    response = await post_request(client, await create_account(), path)

    assert get_error(response) == (409, "provider_changed")
    assert len(model_provider.requests) == 0


@pytest.mark.usefixtures("model_provider")
@pytest.mark.parametrize("settings_overrides", [{"model_provider_name": "Модел & Söhne"}])
async def test_consent_for_the_configured_provider_is_accepted(client, create_account):
    client.params = {"consentedProvider": "Модел & Söhne"}

    response = await post_request(client, await create_account(), "/chat")

    assert response.status_code == 200


async def test_consent_for_another_provider_opens_no_stream(api_url):
    url = f"{api_url.replace('http', 'ws', 1)}/chat/stream?consentedProvider=Earlier"

    with pytest.raises(InvalidStatus, match="HTTP 409"):
        await connect(url, proxy=None)
