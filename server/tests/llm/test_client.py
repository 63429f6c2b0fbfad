import asyncio
import json

import httpx
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.chat.prompt import ReplyOutput
from app.core.settings import ModelSettings
from app.llm.client import generate_output
from app.llm.completion import MAX_DOCUMENT_LENGTH, StreamedCompletion
from app.llm.errors import (
    InvalidOutputError,
    ProviderFailedError,
    ProviderRefusedError,
    ProviderTimeoutError,
    ProviderUnavailableError,
)
from app.llm.http_client import create_model_http_client
from app.llm.prompt import Prompt
from dev.model_provider import encode_chunk, split_text

SETTINGS = {"model_base_url": "http://127.0.0.1/v1", "model_name": "test-model"}
PROMPT = Prompt((), "en", {}, ReplyOutput, max_completion_tokens=100)
CONTENT = encode_chunk({"content": '{"safetyFlag": true, "reply": "Hello"}'})
STOP = encode_chunk({}, "stop")
DONE = "data: [DONE]\n\n"


async def generate_from_events(events, status_code=200, stays_open=False, **settings_fields):
    async def stream_body():
        for event in events:
            yield event if isinstance(event, bytes) else event.encode()
        if stays_open:
            await asyncio.Event().wait()

    response = httpx.Response(
        status_code, headers={"Content-Type": "text/event-stream"}, content=stream_body()
    )
    transport = httpx.MockTransport(lambda _request: response)
    async with httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1") as client:
        return await generate_output(client, ModelSettings(**SETTINGS, **settings_fields), PROMPT)


@pytest.mark.parametrize(
    "events",
    [
        pytest.param([CONTENT, STOP, DONE], id="plain"),
        pytest.param([CONTENT, STOP], id="no [DONE]"),
        pytest.param([": keep-alive\n\n", CONTENT, STOP], id="comment line"),
        pytest.param(["event: ping\n\n", CONTENT, STOP], id="event without data"),
        pytest.param(['data: {"choices": []}\n\n', CONTENT, STOP], id="empty choices"),
        pytest.param([encode_chunk({"content": None}), CONTENT, STOP], id="null content"),
        pytest.param(
            [CONTENT, 'data: {"choices": [{"finish_reason": "stop"}]}\n\n'], id="no delta"
        ),
    ],
)
async def test_valid_stream_gives_the_output(events):
    assert await generate_from_events(events) == ReplyOutput(safety_flag=True, reply="Hello")


async def test_output_is_returned_although_the_response_stays_open():
    assert (await generate_from_events([CONTENT, STOP], stays_open=True)).reply == "Hello"


@pytest.mark.parametrize("reply", ["a\u2028b", "a\u0085b", "ноќ 🌘"])
async def test_text_is_decoded_from_a_stream_of_single_bytes(reply):
    document = json.dumps({"safetyFlag": False, "reply": reply}, ensure_ascii=False)
    body = encode_chunk({"content": document}, "stop").encode()

    output = await generate_from_events([bytes([byte]) for byte in body])

    assert output.reply == reply


@pytest.mark.parametrize(
    ("events", "expected_reason"),
    [
        ([CONTENT, 'data: {"error": {"message": "overloaded"}}\n\n', STOP], "error chunk"),
        ([CONTENT, "data: {not JSON\n\n", STOP], "invalid chunk"),
        ([CONTENT, encode_chunk({}, "length")], "max_completion_tokens"),
        ([CONTENT, encode_chunk({}, "tool_calls")], "without finish_reason"),
        ([CONTENT, DONE], "without finish_reason"),
        ([], "without finish_reason"),
        ([CONTENT, encode_chunk({"content": " " * MAX_DOCUMENT_LENGTH}), STOP], "exceeds"),
    ],
)
async def test_invalid_stream_fails(events, expected_reason):
    with pytest.raises(ProviderFailedError, match=expected_reason):
        await generate_from_events(events)


@pytest.mark.parametrize(
    "document", ["Hello", "[]", '{"reply": "Hello"}', '{"safetyFlag": false, "reply": "Hel']
)
async def test_document_that_does_not_validate_fails(document):
    with pytest.raises(InvalidOutputError):
        await generate_from_events([encode_chunk({"content": document}), STOP])


@pytest.mark.parametrize(
    "events",
    [[encode_chunk({"refusal": "No."}), STOP], [CONTENT, encode_chunk({}, "content_filter")]],
)
async def test_refusal_fails(events):
    with pytest.raises(ProviderRefusedError):
        await generate_from_events(events)


@pytest.mark.parametrize("status_code", [400, 403])
async def test_content_filter_status_is_a_refusal(status_code):
    with pytest.raises(ProviderRefusedError):
        await generate_from_events(['{"error": {"code": "content_filter"}}'], status_code)


async def test_content_filter_response_is_logged_without_its_body(caplog):
    with pytest.raises(ProviderRefusedError):
        await generate_from_events(['{"error": {"flagged_input": "my secret"}}'], 403)

    assert caplog.messages == ["The model provider refused the request with HTTP 403."]


@pytest.mark.parametrize("status_code", [302, 401, 404, 429, 500, 503])
async def test_other_unsuccessful_status_is_an_outage(status_code):
    with pytest.raises(ProviderUnavailableError, match=f"HTTP {status_code}"):
        await generate_from_events([CONTENT, STOP], status_code)


async def test_unfinished_stream_reaches_the_total_timeout():
    with pytest.raises(ProviderTimeoutError):
        await generate_from_events([CONTENT], stays_open=True, model_total_timeout_seconds=0.01)


async def test_error_keeps_the_flag_when_the_document_becomes_invalid():
    contents = ['{"safetyFlag": true, "reply": "', "\\x"]

    with pytest.raises(InvalidOutputError) as error:
        await generate_from_events([*(encode_chunk({"content": text}) for text in contents), STOP])

    assert error.value.safety_flag is True


async def test_provider_error_message_is_not_logged(caplog):
    with pytest.raises(ProviderFailedError):
        await generate_from_events(['data: {"error": "Cannot process: my secret"}\n\n'])

    assert caplog.messages == ["The model provider failed: error chunk."]


@pytest.mark.parametrize(("api_key", "expected"), [("key", "Bearer key"), (None, None)])
async def test_api_key_is_sent_as_a_bearer_token(api_key, expected):
    async with create_model_http_client(ModelSettings(**SETTINGS, model_api_key=api_key)) as client:
        assert client.headers.get("Authorization") == expected


@settings(derandomize=True, deadline=None)
@given(st.text(), st.booleans(), st.integers(1, 200))
def test_partial_reply_is_always_a_prefix_of_the_reply(reply, ensure_ascii, chunk_count):
    completion = StreamedCompletion()

    for content in split_text(json.dumps({"reply": reply}, ensure_ascii=ensure_ascii), chunk_count):
        completion.add_chunk(encode_chunk({"content": content}).removeprefix("data: "))

        assert reply.startswith(completion.partial_fields.get("reply", ""))
    assert completion.partial_fields == {"reply": reply}
