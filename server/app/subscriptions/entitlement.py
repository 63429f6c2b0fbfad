"""Decides which plan an account is on."""

from dataclasses import dataclass
from datetime import datetime

from app.accounts.models import Account
from app.context import AppContext
from app.core.schemas import Entitlement


@dataclass(frozen=True)
class EntitlementStatus:
    entitlement: Entitlement
    expires_at: datetime | None


async def resolve_entitlement(context: AppContext, account: Account) -> EntitlementStatus:
    subscription = account.subscription
    if subscription is None or subscription.expires_at <= context.get_current_time():
        return EntitlementStatus("free", None)
    return EntitlementStatus("premium", subscription.expires_at)
