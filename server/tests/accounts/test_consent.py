import pytest
from websockets.exceptions import InvalidStatus

from tests.support.ai_requests import MODEL_PATHS, open_chat_stream, post_request
from tests.support.responses import get_error


@pytest.mark.parametrize("path", MODEL_PATHS)
async def test_consent_for_another_provider_sends_nothing(client, account, model_provider, path):
    client.params = {"consentedProvider": "Earlier Provider"}

    response = await post_request(client, account, path)

    assert get_error(response) == (409, "provider_changed")
    assert len(model_provider.requests) == 0


@pytest.mark.usefixtures("model_provider")
@pytest.mark.parametrize("settings_overrides", [{"model_provider_name": "Модел & Söhne"}])
async def test_consent_for_the_configured_provider_is_accepted(client, account):
    client.params = {"consentedProvider": "Модел & Söhne"}

    response = await post_request(client, account, "/chat")

    assert response.status_code == 200


async def test_consent_for_another_provider_opens_no_stream(api_url):
    with pytest.raises(InvalidStatus, match="HTTP 409"):
        await open_chat_stream(api_url, "consentedProvider=Earlier")
