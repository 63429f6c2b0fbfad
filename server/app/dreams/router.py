from fastapi import APIRouter

from app.auth.dependencies import CurrentAccount
from app.context import Context
from app.core.errors import describe_errors
from app.dreams import service
from app.dreams.schemas import InterpretRequest, InterpretResponse
from app.llm.errors import PROVIDER_ERRORS
from app.usage.errors import InterpretationLimitReachedError

router = APIRouter(tags=["dreams"])


@router.post(
    "/interpret", responses=describe_errors(InterpretationLimitReachedError, *PROVIDER_ERRORS)
)
async def interpret_dream(
    context: Context, account: CurrentAccount, body: InterpretRequest
) -> InterpretResponse:
    return await service.interpret_dream(context, account, body)
