from fastapi import APIRouter

from app.accounts.schemas import AccountResponse
from app.auth.dependencies import CurrentAccount
from app.auth.errors import UnauthorizedError
from app.context import Context
from app.core.address_limit import ADDRESS_LIMIT
from app.core.errors import RateLimitedError, ServiceUnavailableError, describe_errors
from app.subscriptions import service
from app.subscriptions.errors import (
    PurchaseInvalidError,
    PurchaseOwnedByAnotherAccountError,
    StoreUnavailableError,
)
from app.subscriptions.schemas import SubmitPurchaseRequest

router = APIRouter(tags=["account"])


@router.put(
    "/account/subscription",
    dependencies=[ADDRESS_LIMIT],
    responses=describe_errors(
        PurchaseInvalidError,
        UnauthorizedError,
        PurchaseOwnedByAnotherAccountError,
        RateLimitedError,
        ServiceUnavailableError,
        StoreUnavailableError,
    ),
)
async def submit_purchase(
    context: Context, account: CurrentAccount, body: SubmitPurchaseRequest
) -> AccountResponse:
    return await service.submit_purchase(context, account, body)
