"""Reads and changes the account record."""

from sqlalchemy import update

from app.accounts.models import Account
from app.accounts.schemas import AccountResponse, UpdateAccountRequest
from app.context import AppContext
from app.subscriptions.entitlement import resolve_entitlement
from app.usage.plans import PLANS
from app.usage.service import get_usage


async def describe_account(context: AppContext, account: Account) -> AccountResponse:
    status = await resolve_entitlement(context, account)
    return AccountResponse(
        id=account.id,
        email=account.email,
        birth_year=account.birth_year,
        locale=account.locale,
        created_at=account.created_at,
        has_password=account.password_hash is not None,
        entitlement=status.entitlement,
        entitlement_expires_at=status.expires_at,
        limits=PLANS,
        usage=await get_usage(context, account),
        model_provider_name=context.settings.model_provider_name,
    )


async def update_account(
    context: AppContext, account: Account, request: UpdateAccountRequest
) -> AccountResponse:
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Account).where(Account.id == account.id).values(locale=request.locale)
        )
    account.locale = request.locale
    return await describe_account(context, account)
