"""`python -m app.openapi` writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter

from app.chat.schemas import ChatStreamEvent, ChatStreamRequest
from app.context import ServerDependencies
from app.core.settings import Settings
from app.factory import create_app

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    # The app is never started, so the settings that have no default are never read.
    app = create_app(Settings.model_construct(), ServerDependencies(purchase_verifiers={}))
    document = app.openapi()
    # FastAPI omits WebSocket routes, so their messages are added as components.
    websocket_schemas = TypeAdapter(tuple[ChatStreamRequest, ChatStreamEvent]).json_schema(
        ref_template="#/components/schemas/{model}"
    )["$defs"]
    schemas = websocket_schemas | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", newline="\n")
