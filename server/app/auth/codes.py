"""One-time codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta
from typing import Literal

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.auth.email_limits import EmailLimit, enforce_email_limits, reset_email_limit
from app.auth.errors import InvalidCredentialsError
from app.auth.keyed_hash import compute_keyed_hash
from app.auth.models import EmailCode
from app.context import AppContext

CodePurpose = Literal["authentication", "account_deletion"]

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
RESEND_LIMIT = EmailLimit("code_resend", 1, timedelta(seconds=60))
HOURLY_CODE_LIMIT = EmailLimit("codes_per_hour", 10, timedelta(hours=1))
DAILY_CODE_LIMIT = EmailLimit("codes_per_day", 20, timedelta(days=1))


async def issue_code(context: AppContext, email: str, purpose: CodePurpose) -> str:
    """Return a new code, which replaces any earlier code of `email`."""
    await enforce_email_limits(context, email, RESEND_LIMIT, DAILY_CODE_LIMIT, HOURLY_CODE_LIMIT)
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": compute_keyed_hash(context.settings, email, purpose, code),
        "attempt_count": 0,
        "expires_at": context.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    statement = (
        insert(EmailCode)
        .values(email_hash=compute_keyed_hash(context.settings, email), **values)
        .on_conflict_do_update(index_elements=[EmailCode.email_hash], set_=values)
    )
    async with context.session_factory.begin() as session:
        await session.execute(statement)
    return code


async def check_code(context: AppContext, email: str, purpose: CodePurpose, code: str) -> None:
    """Count a failed attempt and raise InvalidCredentialsError, unless `code` is valid."""
    code_hash = compute_keyed_hash(context.settings, email, purpose, code)
    query = (
        select(EmailCode)
        .where(
            EmailCode.email_hash == compute_keyed_hash(context.settings, email),
            EmailCode.expires_at > context.get_current_time(),
            EmailCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        # The row lock holds concurrent guesses to MAX_CODE_ATTEMPTS.
        .with_for_update()
    )
    async with context.session_factory.begin() as session:
        if stored_code := await session.scalar(query):
            if hmac.compare_digest(stored_code.code_hash, code_hash):
                return
            stored_code.attempt_count += 1
    # Raised after the commit, because a rollback would discard the attempt count.
    raise InvalidCredentialsError


async def consume_code(context: AppContext, email: str, purpose: CodePurpose, code: str) -> None:
    """Check `code` and delete it. Among concurrent calls with one code, only one succeeds."""
    await check_code(context, email, purpose, code)
    statement = (
        delete(EmailCode)
        .filter_by(
            email_hash=compute_keyed_hash(context.settings, email),
            code_hash=compute_keyed_hash(context.settings, email, purpose, code),
        )
        .returning(EmailCode.email_hash)
    )
    async with context.session_factory.begin() as session:
        if await session.scalar(statement) is None:
            raise InvalidCredentialsError
    await reset_email_limit(context, email, RESEND_LIMIT)
