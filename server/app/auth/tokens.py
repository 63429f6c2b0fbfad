"""Session tokens: signed JWTs whose `jti` is the ID of a revocable row."""

import re
from datetime import timedelta
from uuid import UUID, uuid4

from jose import JWTError, jwt
from sqlalchemy import delete, update

from app.auth.errors import InvalidCredentialsError, UnauthorizedError
from app.auth.models import AuthSession
from app.context import AppContext

TOKEN_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
# python-jose raises errors other than JWTError for a lone surrogate or deeply nested JSON.
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_.-]{1,512}")
PASSWORD_GRANT_LIFETIME = timedelta(minutes=10)


async def issue_token(
    context: AppContext, account_id: UUID, *, has_password_grant: bool = False
) -> str:
    now = context.get_current_time()
    auth_session = AuthSession(
        id=uuid4(),
        account_id=account_id,
        expires_at=now + TOKEN_LIFETIME,
        password_grant_expires_at=now + PASSWORD_GRANT_LIFETIME if has_password_grant else None,
    )
    async with context.session_factory.begin() as session:
        session.add(auth_session)
    claims = {"jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, context.settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


async def authenticate_token(context: AppContext, token: str) -> AuthSession:
    """Return the session of `token`, with its account loaded, or raise UnauthorizedError."""
    if not TOKEN_PATTERN.fullmatch(token):
        raise UnauthorizedError
    try:
        claims = jwt.decode(
            token,
            context.settings.session_secret.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require_exp": True, "require_jti": True},
        )
    except JWTError:
        raise UnauthorizedError from None
    async with context.session_factory.begin() as session:
        auth_session = await session.get(AuthSession, UUID(claims["jti"]))
    if auth_session is None or auth_session.expires_at <= context.get_current_time():
        raise UnauthorizedError
    return auth_session


async def revoke_session(context: AppContext, session_id: UUID) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.id == session_id))


async def consume_password_grant(context: AppContext, session_id: UUID) -> None:
    """Clear the session's unexpired password grant, or raise InvalidCredentialsError."""
    statement = (
        update(AuthSession)
        .where(
            AuthSession.id == session_id,
            AuthSession.password_grant_expires_at > context.get_current_time(),
        )
        .values(password_grant_expires_at=None)
        .returning(AuthSession.id)
    )
    async with context.session_factory.begin() as session:
        if await session.scalar(statement) is None:
            raise InvalidCredentialsError("This session must send currentPassword or code.")
