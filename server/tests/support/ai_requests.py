"""Request bodies for the AI routes, and readers of what reached the provider."""

import json

from websockets.asyncio.client import connect


def build_user_message(body):
    return {"role": "user", "body": body}


def build_persona_message(body, persona_id="mirror"):
    return {"role": "persona", "personaId": persona_id, "body": body}


def build_chat_request(text="I keep putting off the call.", **fields):
    return {
        "personaId": "mirror",
        "systemPromptKey": "dialogue",
        "messages": [build_user_message(text)],
        "memoryItems": [],
        "locale": "en",
    } | fields


def build_interpret_request(text="Water was rising in the house.", **fields):
    return {"narrative": text, "associations": {}, "recurringImages": [], "locale": "en"} | fields


def build_suggestions_request(text="I keep putting off the call.", **fields):
    return {"messages": [build_user_message(text)], "memoryItems": [], "locale": "en"} | fields


def build_narrative_request(text="I wait for permission.", **fields):
    return {"memoryItems": [{"kind": "theme", "text": text}], "locale": "en"} | fields


def build_report_request(text="An unkind reply.", **fields):
    return {"kind": "reply", "text": text, "locale": "en"} | fields


REQUEST_BUILDERS = {
    "/chat": build_chat_request,
    "/interpret": build_interpret_request,
    "/memory/suggestions": build_suggestions_request,
    "/memory/narrative": build_narrative_request,
    "/reports": build_report_request,
}
MODEL_PATHS = [path for path in REQUEST_BUILDERS if path != "/reports"]


async def post_request(client, account, path, **fields):
    """POST a valid body to `path`. `text` sets its main text, and other fields are replaced."""
    return await client.post(path, json=REQUEST_BUILDERS[path](**fields), headers=account.headers)


def get_system_prompt(provider):
    return provider.requests[-1]["messages"][0]["content"]


def get_model_input(provider):
    return json.loads(provider.requests[-1]["messages"][1]["content"])


def open_chat_stream(api_url, query=""):
    return connect(f"{api_url.replace('http', 'ws', 1)}/chat/stream?{query}", proxy=None)


def build_stream_message(token, **fields):
    return json.dumps({"token": token, "request": build_chat_request(**fields)})


async def collect_stream_events(api_url, message):
    async with open_chat_stream(api_url) as websocket:
        await websocket.send(message)
        return [json.loads(event) async for event in websocket]
