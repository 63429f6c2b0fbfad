"""Resolves an account's entitlement, and verifies its purchase again when a check is due."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import update

from app.accounts.models import Account
from app.context import AppContext
from app.core.schemas import Entitlement
from app.subscriptions.errors import (
    PurchaseInvalidError,
    PurchaseOwnedByAnotherAccountError,
    StoreUnavailableError,
)
from app.subscriptions.models import Subscription
from app.subscriptions.ownership import check_purchaser

CHECK_INTERVAL = timedelta(hours=1)
# Without it, every request would wait for the store during an outage or after expiry.
RETRY_INTERVAL = timedelta(minutes=1)


@dataclass(frozen=True)
class EntitlementStatus:
    entitlement: Entitlement
    expires_at: datetime | None


async def resolve_entitlement(context: AppContext, account: Account) -> EntitlementStatus:
    now = context.get_current_time()
    subscription = account.subscription
    if subscription is not None and subscription.next_check_at <= now:
        await _refresh_subscription(context, subscription, now)
    if subscription is None or subscription.expires_at <= now:
        return EntitlementStatus("free", None)
    return EntitlementStatus("premium", subscription.expires_at)


def get_next_check_time(now: datetime, expires_at: datetime) -> datetime:
    return min(now + CHECK_INTERVAL, expires_at) if expires_at > now else now + RETRY_INTERVAL


async def _refresh_subscription(
    context: AppContext, subscription: Subscription, now: datetime
) -> None:
    """Update `subscription` and its row from the store. An outage keeps the stored expiry."""
    try:
        expires_at = await _fetch_expiry(context, subscription)
        if expires_at is None:
            expires_at = min(subscription.expires_at, now)
        subscription.expires_at = expires_at
        subscription.next_check_at = get_next_check_time(now, expires_at)
    except StoreUnavailableError:
        subscription.next_check_at = now + RETRY_INTERVAL
    # The filter on purchase_token excludes a purchase that was submitted during the store call.
    statement = (
        update(Subscription)
        .filter_by(account_id=subscription.account_id, purchase_token=subscription.purchase_token)
        .values(expires_at=subscription.expires_at, next_check_at=subscription.next_check_at)
    )
    async with context.session_factory.begin() as session:
        await session.execute(statement)


async def _fetch_expiry(context: AppContext, subscription: Subscription) -> datetime | None:
    """Return the end of access according to the store, or None if the account has no access."""
    verifier = context.purchase_verifiers.get(subscription.store)
    if verifier is None:
        raise StoreUnavailableError
    try:
        purchase = await verifier.verify_purchase(subscription.purchase_token)
        await check_purchaser(context, subscription.account_id, purchase)
    except (PurchaseInvalidError, PurchaseOwnedByAnotherAccountError):
        return None
    return purchase.expires_at
