"""Hashes passwords with argon2id and checks them under a per-email limit."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import select

from app.accounts.models import Account
from app.auth.email_limits import EmailLimit, enforce_email_limits, reset_email_limit
from app.auth.errors import InvalidCredentialsError
from app.context import AppContext

PASSWORD_ATTEMPT_LIMIT = EmailLimit("password_attempts", 10, timedelta(minutes=15))

_crypt_context = CryptContext(schemes=["argon2"], argon2__type="id")
# Each hash allocates 64 MiB, so the pool size bounds the memory that sign-ins can use.
_hash_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _hash_executor, _crypt_context.hash, _normalize_password(password)
    )


async def authenticate_password(context: AppContext, email: str, password: str) -> Account:
    """Return the account that has `email` and `password`, or raise InvalidCredentialsError."""
    await enforce_email_limits(context, email, PASSWORD_ATTEMPT_LIMIT)
    async with context.session_factory.begin() as session:
        account = await session.scalar(select(Account).where(Account.email == email))
    # For a hash of None, passlib verifies a dummy hash, so the duration reveals no account.
    is_valid = await asyncio.get_running_loop().run_in_executor(
        _hash_executor,
        _crypt_context.verify,
        _normalize_password(password),
        account.password_hash if account else None,
    )
    if account is None or not is_valid:
        raise InvalidCredentialsError
    await reset_email_limit(context, email, PASSWORD_ATTEMPT_LIMIT)
    return account


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", password)
