"""Proposes memory items. The app adds them to memory only after the user accepts them."""

from starlette.types import Receive

from app.accounts.models import Account
from app.context import AppContext
from app.core.cancellation import run_until_disconnect
from app.llm.client import generate_output
from app.memory.prompt import build_narrative_prompt, build_suggestions_prompt
from app.memory.schemas import (
    NarrativeRequest,
    NarrativeResponse,
    SuggestionsRequest,
    SuggestionsResponse,
)
from app.subscriptions.entitlement import resolve_entitlement
from app.usage.quotas import SUGGESTION_QUOTA, get_narrative_quota
from app.usage.reservation import reserve_usage


async def suggest_memory_items(
    context: AppContext, account: Account, request: SuggestionsRequest
) -> SuggestionsResponse:
    prompt = build_suggestions_prompt(request)
    async with reserve_usage(context, account, SUGGESTION_QUOTA):
        output = await generate_output(context.model_http_client, context.settings, prompt)
    stored_texts = {item.text.casefold() for item in request.memory_items}
    return SuggestionsResponse(
        themes=[text for text in output.themes if text.casefold() not in stored_texts],
        questions=[text for text in output.questions if text.casefold() not in stored_texts],
    )


async def create_narrative(
    context: AppContext, account: Account, request: NarrativeRequest, receive: Receive
) -> NarrativeResponse:
    entitlement = (await resolve_entitlement(context, account)).entitlement
    prompt = build_narrative_prompt(request)
    async with reserve_usage(context, account, get_narrative_quota(entitlement)):
        # A disconnect raises inside the reservation and is refunded. The client has received no
        # part of the narrative, and a free account would otherwise wait a week for another.
        output = await run_until_disconnect(
            receive, generate_output(context.model_http_client, context.settings, prompt)
        )
    return NarrativeResponse(narrative=output.narrative)
