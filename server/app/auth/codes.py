"""One-time codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta
from typing import Literal

from sqlalchemy import update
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


async def consume_code(context: AppContext, email: str, purpose: CodePurpose, code: str) -> None:
    """Delete the code of `email` if it equals `code`, or raise InvalidCredentialsError."""
    code_hash = compute_keyed_hash(context.settings, email, purpose, code)
    count_attempt = (
        update(EmailCode)
        .where(
            EmailCode.email_hash == compute_keyed_hash(context.settings, email),
            EmailCode.expires_at > context.get_current_time(),
            EmailCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode)
    )
    async with context.session_factory.begin() as session:
        stored = await session.scalar(count_attempt)
        is_valid = stored is not None and hmac.compare_digest(stored.code_hash, code_hash)
        if is_valid:
            await session.delete(stored)
    # Raised after the commit, because a rollback would discard the attempt count.
    if not is_valid:
        raise InvalidCredentialsError
    await reset_email_limit(context, email, RESEND_LIMIT)
