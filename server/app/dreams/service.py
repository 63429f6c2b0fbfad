from app.accounts.models import Account
from app.context import AppContext
from app.dreams.prompt import build_interpretation_prompt
from app.dreams.schemas import InterpretRequest, InterpretResponse
from app.llm.client import generate_output
from app.subscriptions.entitlement import resolve_entitlement
from app.usage.quotas import get_interpretation_quota
from app.usage.reservation import reserve_usage


async def interpret_dream(
    context: AppContext, account: Account, request: InterpretRequest
) -> InterpretResponse:
    entitlement = (await resolve_entitlement(context, account)).entitlement
    prompt = build_interpretation_prompt(request, entitlement)
    async with reserve_usage(context, account, get_interpretation_quota(entitlement)):
        output = await generate_output(context.model_http_client, context.settings, prompt)
    return InterpretResponse.model_validate(output, from_attributes=True)
