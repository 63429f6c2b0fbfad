from fastapi import APIRouter, Request

from app.auth.dependencies import CurrentAccount
from app.context import Context
from app.core.errors import describe_errors
from app.llm.errors import PROVIDER_ERRORS
from app.memory import service
from app.memory.schemas import (
    NarrativeRequest,
    NarrativeResponse,
    SuggestionsRequest,
    SuggestionsResponse,
)
from app.usage.errors import FairUseLimitReachedError, NarrativeLimitReachedError

router = APIRouter(prefix="/memory", tags=["memory"], responses=describe_errors(*PROVIDER_ERRORS))


@router.post("/suggestions", responses=describe_errors(FairUseLimitReachedError))
async def suggest_memory_items(
    context: Context, account: CurrentAccount, body: SuggestionsRequest
) -> SuggestionsResponse:
    return await service.suggest_memory_items(context, account, body)


@router.post(
    "/narrative", responses=describe_errors(NarrativeLimitReachedError, FairUseLimitReachedError)
)
async def create_narrative(
    request: Request, context: Context, account: CurrentAccount, body: NarrativeRequest
) -> NarrativeResponse:
    return await service.create_narrative(context, account, body, request.receive)
