"""Exchanges an emailed code or a password for a session token."""

from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from app.accounts.models import Account
from app.accounts.service import describe_account
from app.auth.codes import check_code, consume_code
from app.auth.errors import BirthYearRequiredError, InvalidCredentialsError, UnderageError
from app.auth.passwords import authenticate_password
from app.auth.schemas import SessionResponse, VerifyRequest
from app.auth.tokens import authenticate_token, issue_token
from app.context import AppContext

MINIMUM_AGE_YEARS = 18
TIME_ZONE_NAMES = available_timezones()


async def sign_in(context: AppContext, request: VerifyRequest) -> SessionResponse:
    time_zone = request.time_zone if request.time_zone in TIME_ZONE_NAMES else "UTC"
    # The local year, so that the server agrees with the app's age gate on New Year's Day.
    current_year = context.get_current_time().astimezone(ZoneInfo(time_zone)).year
    if request.birth_year is not None and current_year - request.birth_year < MINIMUM_AGE_YEARS:
        raise UnderageError

    if request.code is not None:
        token = await _sign_in_with_code(context, request, request.code, time_zone)
    else:
        assert request.password is not None
        token = await _sign_in_with_password(context, request.email, request.password)
    return await describe_session(context, token)


async def describe_session(context: AppContext, token: str) -> SessionResponse:
    auth_session = await authenticate_token(context, token)
    return SessionResponse(
        token=token, account=await describe_account(context, auth_session.account)
    )


async def _sign_in_with_code(
    context: AppContext, request: VerifyRequest, code: str, time_zone: str
) -> str:
    # Checked first, because BirthYearRequiredError reveals that the email has no account.
    await check_code(context, request.email, "authentication", code)
    account_id = await _find_or_create_account(context, request, time_zone)
    await consume_code(context, request.email, "authentication", code)
    return await issue_token(context, account_id, has_password_grant=True)


async def _find_or_create_account(
    context: AppContext, request: VerifyRequest, time_zone: str
) -> UUID:
    insert_account = (
        insert(Account)
        .values(
            email=request.email,
            birth_year=request.birth_year,
            locale=request.locale,
            time_zone=time_zone,
            created_at=context.get_current_time(),
        )
        .on_conflict_do_nothing(index_elements=[Account.email])
    )
    async with context.session_factory.begin() as session:
        if request.birth_year is not None:
            await session.execute(insert_account)
        account_id = await session.scalar(select(Account.id).filter_by(email=request.email))
    if account_id is None:
        raise BirthYearRequiredError
    return account_id


async def _sign_in_with_password(context: AppContext, email: str, password: str) -> str:
    account = await authenticate_password(context, email, password)
    token = await issue_token(context, account.id)
    # A password change during the hash check revoked the sessions before this one existed.
    # The row lock waits for such a change to commit.
    query = select(Account.password_hash).filter_by(id=account.id).with_for_update(read=True)
    async with context.session_factory.begin() as session:
        if await session.scalar(query) != account.password_hash:
            raise InvalidCredentialsError
    return token
