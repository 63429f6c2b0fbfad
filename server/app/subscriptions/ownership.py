"""The rule that one purchase serves one account."""

from uuid import UUID

from sqlalchemy import exists, select

from app.accounts.models import Account
from app.context import AppContext
from app.subscriptions.errors import PurchaseOwnedByAnotherAccountError
from app.subscriptions.verifier import VerifiedPurchase


async def check_purchaser(
    context: AppContext, account_id: UUID, purchase: VerifiedPurchase
) -> None:
    """Raise if the store names a purchaser other than `account_id` that has not been deleted."""
    if purchase.purchaser_account_id in (None, account_id):
        return
    query = select(exists().where(Account.id == purchase.purchaser_account_id))
    async with context.session_factory.begin() as session:
        if await session.scalar(query):
            raise PurchaseOwnedByAnotherAccountError
