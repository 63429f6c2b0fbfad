"""Creates accounts without an emailed code: the test logins, and accounts for the app's tests."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import select

from app.accounts.models import Account
from app.auth.passwords import hash_password
from app.context import AppContext
from app.core.schemas import Entitlement, Locale
from app.subscriptions.schemas import SubmitPurchaseRequest
from app.subscriptions.service import submit_purchase
from app.usage.models import UsageCounter
from app.usage.periods import get_next_day_start, get_next_month_start


@dataclass(frozen=True)
class SeededLogin:
    email: str
    password: str
    entitlement: Entitlement


SEEDED_LOGINS = [
    SeededLogin("free@example.com", "umbral-free", "free"),
    SeededLogin("premium@example.com", "umbral-premium", "premium"),
]


async def seed_logins(context: AppContext) -> None:
    """Create each login, or restore its password and subscription if it exists."""
    for login in SEEDED_LOGINS:
        account = await save_account(context, login.email, login.password)
        if login.entitlement == "premium":
            await subscribe_account(context, account)


async def save_account(
    context: AppContext, email: str, password: str | None, locale: Locale = "en"
) -> Account:
    password_hash = await hash_password(password) if password else None
    async with context.session_factory.begin() as session:
        account = await session.scalar(select(Account).filter_by(email=email)) or Account(
            email=email,
            birth_year=1990,
            locale=locale,
            time_zone="UTC",
            created_at=context.get_current_time(),
        )
        account.password_hash = password_hash
        session.add(account)
    return account


async def subscribe_account(context: AppContext, account: Account) -> None:
    request = SubmitPurchaseRequest(store="apple", purchase_token=f"fake:{account.id}:{uuid4()}")
    await submit_purchase(context, account, request)


async def insert_usage(
    context: AppContext, account: Account, message_count: int, interpretation_count: int
) -> None:
    now = context.get_current_time()
    counters = [
        UsageCounter(
            account_id=account.id,
            kind="persona_message",
            request_count=message_count,
            resets_at=get_next_day_start(now, account.time_zone),
        ),
        UsageCounter(
            account_id=account.id,
            kind="interpretation",
            request_count=interpretation_count,
            resets_at=get_next_month_start(now, account.time_zone),
        ),
    ]
    async with context.session_factory.begin() as session:
        session.add_all(counters)
