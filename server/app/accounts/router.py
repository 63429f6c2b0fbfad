from fastapi import APIRouter

from app.accounts import service
from app.accounts.schemas import AccountResponse, UpdateAccountRequest
from app.auth.dependencies import CurrentAccount
from app.auth.errors import UnauthorizedError
from app.context import Context
from app.core.errors import describe_errors

router = APIRouter(
    prefix="/account", tags=["account"], responses=describe_errors(UnauthorizedError)
)


@router.get("")
async def get_account(context: Context, account: CurrentAccount) -> AccountResponse:
    return await service.describe_account(context, account)


@router.patch("")
async def update_account(
    context: Context, account: CurrentAccount, body: UpdateAccountRequest
) -> AccountResponse:
    return await service.update_account(context, account, body)
