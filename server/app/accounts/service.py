"""Reads and changes the account record."""

from sqlalchemy import delete, update

from app.accounts.models import Account
from app.accounts.schemas import AccountResponse, SetPasswordRequest, UpdateAccountRequest
from app.auth.codes import consume_code
from app.auth.email_limits import reset_email_limit
from app.auth.keyed_hash import compute_keyed_hash
from app.auth.models import AuthSession, EmailCode, EmailCounter
from app.auth.passwords import PASSWORD_ATTEMPT_LIMIT, authenticate_password, hash_password
from app.auth.tokens import consume_password_grant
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


async def set_password(
    context: AppContext, auth_session: AuthSession, request: SetPasswordRequest
) -> AccountResponse:
    """Store the new password and revoke every session of the account except `auth_session`."""
    account = auth_session.account
    if request.current_password is not None:
        await authenticate_password(context, account.email, request.current_password)
    elif request.code is not None:
        await consume_code(context, account.email, "authentication", request.code)
    else:
        await consume_password_grant(context, auth_session.id)

    account.password_hash = await hash_password(request.password)
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Account).filter_by(id=account.id).values(password_hash=account.password_hash)
        )
        await session.execute(
            delete(AuthSession).where(
                AuthSession.account_id == account.id, AuthSession.id != auth_session.id
            )
        )
    await reset_email_limit(context, account.email, PASSWORD_ATTEMPT_LIMIT)
    return await describe_account(context, account)


async def delete_account(context: AppContext, email: str) -> None:
    """Delete every row about `email`. Tables with an `account_id` column follow by cascade."""
    email_hash = compute_keyed_hash(context.settings, email)
    async with context.session_factory.begin() as session:
        await session.execute(delete(Account).filter_by(email=email))
        await session.execute(delete(EmailCode).filter_by(email_hash=email_hash))
        await session.execute(delete(EmailCounter).filter_by(email_hash=email_hash))
