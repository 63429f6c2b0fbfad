"""Route dependencies that authenticate the Bearer token."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.models import Account
from app.auth.errors import UnauthorizedError
from app.auth.models import AuthSession
from app.auth.tokens import authenticate_token
from app.context import Context

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_auth_session(context: Context, credentials: BearerCredentials) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(context, credentials.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_account(auth_session: CurrentAuthSession) -> Account:
    return auth_session.account


CurrentAccount = Annotated[Account, Depends(get_current_account)]
