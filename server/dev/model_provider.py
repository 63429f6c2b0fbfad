"""A Chat Completions server with canned output, for development and tests.

A trigger word in the newest user text changes the response:

    #crisis    sets `safetyFlag`, as does the word "suicide"
    #fail      HTTP 500
    #failonce  HTTP 500 for the first request with that exact text
    #refuse    a refusal
    #break     half of the output, then the stream ends
    #stall     half of the output, then nothing until the client disconnects
    #slow      the output takes SLOW_STREAM_SECONDS
"""

import asyncio
import json
import re
from collections.abc import AsyncIterator
from typing import Any

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, Response, StreamingResponse

from dev.canned_output import build_output, get_newest_user_text

SLOW_STREAM_SECONDS = 2.0
CHUNK_COUNT = 20


class FakeModelProvider:
    def __init__(self, stream_seconds: float = 0.3) -> None:
        self.requests: list[dict[str, Any]] = []
        self.stall_started = asyncio.Event()
        self.stall_cancelled = asyncio.Event()
        self.app = FastAPI(openapi_url=None)
        self.app.post("/v1/chat/completions")(self._create_completion)
        self._stream_seconds = stream_seconds
        self._failed_texts: set[str] = set()

    async def _create_completion(self, request: Request) -> Response:
        body = await request.json()
        self.requests.append(body)
        model_input = json.loads(body["messages"][-1]["content"])
        text = get_newest_user_text(model_input)
        words = set(re.findall(r"#?\w+", text.lower()))

        if "#fail" in words or ("#failonce" in words and text not in self._failed_texts):
            self._failed_texts.add(text)
            return JSONResponse({"error": {"message": "Triggered failure."}}, 500)
        if "#refuse" in words:
            refusal = encode_chunk({"refusal": "Triggered refusal."}, "stop")
            return Response(refusal, media_type="text/event-stream")

        output = build_output(
            body["response_format"]["json_schema"]["name"],
            model_input,
            safety_flag=bool(words & {"#crisis", "suicide"}),
        )
        events = self._stream_document(json.dumps(output, ensure_ascii=False), words)
        return StreamingResponse(events, media_type="text/event-stream")

    async def _stream_document(self, document: str, words: set[str]) -> AsyncIterator[str]:
        stream_seconds = SLOW_STREAM_SECONDS if "#slow" in words else self._stream_seconds
        for index, content in enumerate(split_text(document, CHUNK_COUNT)):
            yield encode_chunk({"content": content})
            await asyncio.sleep(stream_seconds / CHUNK_COUNT)
            if index == CHUNK_COUNT // 2 and "#break" in words:
                return
            if index == CHUNK_COUNT // 2 and "#stall" in words:
                await self._wait_for_cancellation()
        yield encode_chunk({}, "stop")
        yield "data: [DONE]\n\n"

    async def _wait_for_cancellation(self) -> None:
        self.stall_started.set()
        try:
            await asyncio.Event().wait()
        finally:
            self.stall_cancelled.set()


def split_text(text: str, chunk_count: int) -> list[str]:
    return [
        text[len(text) * index // chunk_count : len(text) * (index + 1) // chunk_count]
        for index in range(chunk_count)
    ]


def encode_chunk(delta: dict[str, str], finish_reason: str | None = None) -> str:
    """Return one `chat.completion.chunk` as a server-sent event."""
    chunk = {
        "object": "chat.completion.chunk",
        "choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}],
    }
    return f"data: {json.dumps(chunk, ensure_ascii=False)}\n\n"
