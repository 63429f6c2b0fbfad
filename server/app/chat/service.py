"""Creates a persona's reply, for both POST /chat and WS /chat/stream."""

from app.accounts.models import Account
from app.chat.errors import MessageTooLongError, PersonaLockedError
from app.chat.prompt import build_reply_prompt
from app.chat.schemas import ChatRequest, ChatResponse
from app.context import AppContext
from app.llm.client import ProgressCallback, generate_output
from app.subscriptions.entitlement import resolve_entitlement
from app.usage.plans import get_plan_limits
from app.usage.quotas import get_message_quota
from app.usage.reservation import reserve_usage


async def create_reply(
    context: AppContext,
    account: Account,
    request: ChatRequest,
    on_progress: ProgressCallback | None = None,
) -> ChatResponse:
    entitlement = (await resolve_entitlement(context, account)).entitlement
    limits = get_plan_limits(entitlement)
    if request.persona_id not in limits.persona_ids:
        raise PersonaLockedError
    if len(request.messages[-1].body) > limits.max_message_length:
        raise MessageTooLongError
    prompt = build_reply_prompt(request, entitlement)
    async with reserve_usage(context, account, get_message_quota(entitlement)):
        output = await generate_output(
            context.model_http_client, context.settings, prompt, on_progress
        )
    return ChatResponse(reply=output.reply, safety_flag=output.safety_flag)
