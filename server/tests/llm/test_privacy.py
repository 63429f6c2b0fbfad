import logging

import pytest

from tests.support.ai_requests import (
    MODEL_PATHS,
    build_stream_message,
    collect_stream_events,
    post_request,
)
from tests.support.responses import get_error
from tests.support.tables import read_all_rows

PRIVATE_TEXT = "heron"


@pytest.fixture(autouse=True)
def capture_every_server_log(caplog):
    caplog.set_level(logging.INFO, "websockets.client")
    caplog.set_level(logging.DEBUG)


@pytest.fixture
def send_to_every_route(client, api_url, create_account, set_model_output):
    """The model repeats the text, so that a stored or logged output is found too."""
    long_text = PRIVATE_TEXT * 100
    set_model_output(
        safetyFlag=False,
        **dict.fromkeys(["reply", "interpretation", "narrative"], long_text),
        **{name: [PRIVATE_TEXT] for name in ["images", "themes", "questions"]},
    )

    async def send_to_every_route(text):
        account = await create_account()
        for path in MODEL_PATHS:
            await post_request(client, account, path, text=text)
        await collect_stream_events(api_url, build_stream_message(account.token, text=text))

    return send_to_every_route


@pytest.fixture
def unexpected_exception(monkeypatch):
    def raise_with_input(prompt, _model_name):
        raise KeyError(prompt.model_input) from ValueError(prompt.model_input)

    monkeypatch.setattr("app.llm.client.build_request_body", raise_with_input)


async def test_text_is_not_stored(send_to_every_route, context):
    await send_to_every_route(PRIVATE_TEXT)

    database_dump = str(await read_all_rows(context))
    assert "persona_message" in database_dump
    assert PRIVATE_TEXT not in database_dump


@pytest.mark.parametrize(
    "suffix", ["", "#break", "a" * 20_000], ids=["success", "provider failure", "invalid request"]
)
async def test_text_is_not_logged(send_to_every_route, caplog, suffix):
    await send_to_every_route(f"{PRIVATE_TEXT} {suffix}")

    assert "/chat/stream" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


@pytest.mark.usefixtures("unexpected_exception")
@pytest.mark.parametrize("path", MODEL_PATHS)
async def test_unexpected_exception_is_logged_without_text(client, account, caplog, path):
    response = await post_request(client, account, path, text=PRIVATE_TEXT)

    assert get_error(response) == (500, "internal_error")
    assert "KeyError" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


@pytest.mark.usefixtures("unexpected_exception")
async def test_unexpected_stream_exception_is_logged_without_text(api_url, account, caplog):
    message = build_stream_message(account.token, text=PRIVATE_TEXT)

    events = await collect_stream_events(api_url, message)

    assert events[-1]["code"] == "internal_error"
    assert "KeyError" in caplog.text
    assert PRIVATE_TEXT not in caplog.text
