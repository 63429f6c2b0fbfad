import asyncio
import json
import logging

import pytest
from websockets import ConnectionClosedError

from app.core.schemas import MAX_BODY_BYTES
from dev.http_server import serve_app
from dev.model_provider import encode_chunk
from tests.support.ai_requests import (
    build_stream_message,
    collect_stream_events,
    open_chat_stream,
    post_request,
)
from tests.support.usage import get_message_count, set_request_count

pytestmark = pytest.mark.usefixtures("model_provider")


@pytest.fixture
def stream_reply(api_url, account):
    async def stream_reply(**fields):
        return await collect_stream_events(api_url, build_stream_message(account.token, **fields))

    return stream_reply


def get_types(events):
    return [event["type"] for event in events]


def get_final_error(events):
    return events[-1]["status"], events[-1]["code"]


def join_deltas(events):
    return "".join(event["text"] for event in events if event["type"] == "delta")


async def close_after_first_event(api_url, account, text):
    async with open_chat_stream(api_url) as websocket:
        await websocket.send(build_stream_message(account.token, text=text))
        return json.loads(await websocket.recv())


async def test_result_equals_the_post_response(stream_reply, client, account):
    response = await post_request(client, account, "/chat")

    events = await stream_reply()

    assert events[-1] == {"type": "result"} | response.json()


async def test_deltas_add_up_to_the_reply(stream_reply, set_model_output):
    set_model_output(safetyFlag=False, reply='\n Велиш "пак".\n\nЗошто? 🌘 \n')

    events = await stream_reply()

    assert join_deltas(events) == events[-1]["reply"] == 'Велиш "пак".\n\nЗошто? 🌘'


async def test_chunks_within_the_delta_interval_are_combined(stream_reply, monkeypatch):
    monkeypatch.setattr("app.chat.stream.MIN_DELTA_INTERVAL_SECONDS", 3600)

    assert get_types(await stream_reply()) == ["delta", "delta", "result"]


async def test_text_arrives_before_the_provider_finishes(api_url, account):
    event = await close_after_first_event(api_url, account, "#stall")

    assert event["type"] == "delta"


async def test_streamed_reply_counts_once(stream_reply, client, account):
    await stream_reply()

    assert await get_message_count(client, account) == 1


async def test_flag_is_sent_once_before_the_text(stream_reply):
    types = get_types(await stream_reply(text="#crisis"))

    assert (types[0], types.count("safetyFlag")) == ("safetyFlag", 1)


async def test_flag_is_sent_when_the_model_writes_it_last(stream_reply, set_model_output):
    set_model_output(reply="Are you safe right now?", safetyFlag=True)

    events = await stream_reply()

    assert "safetyFlag" in get_types(events)


async def test_flag_is_sent_although_the_stream_breaks(stream_reply):
    types = get_types(await stream_reply(text="#crisis #break"))

    assert (types[0], types[-1]) == ("safetyFlag", "error")


@pytest.mark.parametrize("finish_reason", ["content_filter", "length"])
async def test_flag_is_sent_when_its_chunk_also_fails_the_reply(
    stream_reply, monkeypatch, finish_reason
):
    chunk = encode_chunk({"content": '{"safetyFlag": true, "reply": "Are'}, finish_reason)
    monkeypatch.setattr("dev.model_provider.encode_chunk", lambda *_: chunk)

    assert get_types(await stream_reply()) == ["safetyFlag", "error"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"text": "#break"}, (502, "provider_failed")),
        ({"text": "#refuse"}, (502, "provider_refused")),
        ({"personaId": "wise"}, (402, "persona_locked")),
        ({"text": "a" * 1001}, (402, "message_too_long")),
        ({"messages": []}, (422, "invalid_request")),
    ],
)
async def test_failure_ends_with_an_error_event(stream_reply, fields, expected):
    assert get_final_error(await stream_reply(**fields)) == expected


async def test_stream_enforces_the_daily_limit(stream_reply, context, account):
    await set_request_count(context, account, "persona_message", 20)

    assert get_final_error(await stream_reply()) == (402, "message_limit_reached")


@pytest.mark.parametrize("settings_overrides", [{"model_idle_timeout_seconds": 0.1}])
async def test_stalled_provider_times_out(stream_reply):
    assert get_final_error(await stream_reply(text="#stall")) == (504, "provider_timeout")


async def test_broken_stream_is_refunded(stream_reply, client, account):
    await stream_reply(text="#break")

    assert await get_message_count(client, account) == 0


async def test_closing_the_socket_cancels_the_provider_call(api_url, account, model_provider):
    await close_after_first_event(api_url, account, "#stall")

    assert await asyncio.wait_for(model_provider.stall_cancelled.wait(), timeout=10)


@pytest.mark.parametrize("text", ["#stall", "#slow"])
async def test_cancelled_reply_is_counted(app, client, account, text):
    async with serve_app(app) as api_url:
        await close_after_first_event(api_url, account, text)

    assert await get_message_count(client, account) == 1


async def test_invalid_token_never_reaches_the_provider(api_url, model_provider):
    events = await collect_stream_events(api_url, build_stream_message("invalid"))

    assert (get_final_error(events), model_provider.requests) == ((401, "unauthorized"), [])


@pytest.mark.parametrize("message", ["not JSON", "[]", '{"token": "\\ud83d"}', b"binary"])
async def test_malformed_message_is_rejected(api_url, message):
    events = await collect_stream_events(api_url, message)

    assert get_final_error(events) == (422, "invalid_request")


@pytest.mark.parametrize("settings_overrides", [{"websocket_idle_timeout_seconds": 0.01}])
async def test_idle_socket_is_closed(api_url):
    async with open_chat_stream(api_url) as websocket:
        events = [json.loads(event) async for event in websocket]

    assert get_final_error(events) == (408, "invalid_request")


async def test_route_limits_the_message_size_when_uvicorn_does_not(stream_reply, monkeypatch):
    monkeypatch.setattr("app.chat.stream.MAX_BODY_BYTES", 100)

    assert get_final_error(await stream_reply()) == (413, "invalid_request")


async def test_socket_that_uvicorn_closes_logs_no_error(app, caplog):
    async with serve_app(app) as api_url:
        with pytest.raises(ConnectionClosedError):
            await collect_stream_events(api_url, "a" * (MAX_BODY_BYTES + 1))

    assert [record for record in caplog.records if record.levelno >= logging.ERROR] == []
