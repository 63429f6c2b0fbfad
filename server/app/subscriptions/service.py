"""Verifies a submitted purchase with its store and binds it to an account."""

from psycopg.errors import UniqueViolation
from sqlalchemy import and_, delete, select
from sqlalchemy.exc import IntegrityError

from app.accounts.models import Account
from app.accounts.schemas import AccountResponse
from app.accounts.service import describe_account
from app.context import AppContext
from app.subscriptions.entitlement import get_next_check_time
from app.subscriptions.errors import PurchaseInvalidError, PurchaseOwnedByAnotherAccountError
from app.subscriptions.models import Subscription
from app.subscriptions.ownership import check_purchaser
from app.subscriptions.schemas import SubmitPurchaseRequest


async def submit_purchase(
    context: AppContext, account: Account, request: SubmitPurchaseRequest
) -> AccountResponse:
    verifier = context.purchase_verifiers.get(request.store)
    if verifier is None:
        raise PurchaseInvalidError(f"The server has no credentials for store {request.store}.")
    purchase = await verifier.verify_purchase(request.purchase_token)
    now = context.get_current_time()
    if purchase.expires_at is None or purchase.expires_at <= now:
        raise PurchaseInvalidError
    await check_purchaser(context, account.id, purchase)
    # Before the grant: after a failure the account is still free, so the app submits it again.
    if purchase.needs_acknowledgement:
        await verifier.acknowledge_purchase(request.purchase_token)

    subscription = Subscription(
        account_id=account.id,
        store=request.store,
        purchase_id=purchase.purchase_id,
        purchase_token=request.purchase_token,
        expires_at=purchase.expires_at,
        next_check_at=get_next_check_time(now, purchase.expires_at),
    )
    await _save_subscription(
        context, subscription, is_purchaser=purchase.purchaser_account_id == account.id
    )
    account.subscription = subscription
    return await describe_account(context, account)


async def _save_subscription(
    context: AppContext, subscription: Subscription, *, is_purchaser: bool
) -> None:
    """Replace the account's subscription. Only the purchaser takes it from another account."""
    is_same_purchase = and_(
        Subscription.store == subscription.store,
        Subscription.purchase_id == subscription.purchase_id,
    )
    try:
        async with context.session_factory.begin() as session:
            # The row lock serializes concurrent submissions of one account.
            await session.execute(
                select(Account.id).filter_by(id=subscription.account_id).with_for_update()
            )
            if is_purchaser:
                # Apple keeps the purchase ID when its user subscribes again for a new account.
                await session.execute(delete(Subscription).where(is_same_purchase))
            await session.merge(subscription)
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise PurchaseOwnedByAnotherAccountError from None
        raise
