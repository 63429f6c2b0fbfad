import json
import re

from app.openapi import build_openapi_document


def test_document_names_every_websocket_event():
    schemas = build_openapi_document()["components"]["schemas"]

    event_types = set(schemas["ChatStreamEvent"]["discriminator"]["mapping"])

    assert event_types == {"safetyFlag", "delta", "result", "error"}


def test_websocket_and_post_share_the_request_schema():
    schemas = build_openapi_document()["components"]["schemas"]

    request_schema = schemas["ChatStreamRequest"]["properties"]["request"]

    assert request_schema == {"$ref": "#/components/schemas/ChatRequest"}


def test_every_reference_resolves():
    document = build_openapi_document()

    names = set(re.findall(r'"#/components/schemas/([^"]+)"', json.dumps(document)))

    assert names <= set(document["components"]["schemas"])
