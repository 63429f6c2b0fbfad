"""Sends generated valid and invalid requests to every operation in the OpenAPI document."""

import asyncio

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from app.openapi import build_openapi_document

SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.mark.usefixtures("model_provider")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_operation_gives_only_documented_responses(
    api_url, create_account, monkeypatch, operation
):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    account = await create_account("premium")
    cases = operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
    if operation.body:
        cases |= operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)

    @hypothesis.settings(
        max_examples=30,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases)
    def send_request(case):
        case.call_and_validate(base_url=api_url, headers=account.headers, checks=CHECKS)

    # Schemathesis blocks, and the server runs in this event loop.
    await asyncio.to_thread(send_request)
