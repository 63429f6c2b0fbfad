from fastapi import APIRouter

from app.accounts import service
from app.accounts.schemas import AccountResponse, SetPasswordRequest, UpdateAccountRequest
from app.auth.dependencies import CurrentAccount, CurrentAuthSession
from app.auth.errors import InvalidCredentialsError, UnauthorizedError
from app.context import Context
from app.core.address_limit import ADDRESS_LIMIT
from app.core.errors import RateLimitedError, describe_errors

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


@router.delete("", status_code=204)
async def delete_account(context: Context, account: CurrentAccount) -> None:
    await service.delete_account(context, account.email)


@router.put(
    "/password",
    dependencies=[ADDRESS_LIMIT],
    responses=describe_errors(UnauthorizedError, InvalidCredentialsError, RateLimitedError),
)
async def set_password(
    context: Context, auth_session: CurrentAuthSession, body: SetPasswordRequest
) -> AccountResponse:
    return await service.set_password(context, auth_session, body)
