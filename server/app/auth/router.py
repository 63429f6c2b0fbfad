from fastapi import APIRouter, BackgroundTasks

from app.auth import service
from app.auth.code_emails import send_code
from app.auth.dependencies import CurrentAuthSession
from app.auth.errors import (
    BirthYearRequiredError,
    InvalidCredentialsError,
    UnauthorizedError,
    UnderageError,
)
from app.auth.schemas import RequestCodeRequest, SessionResponse, VerifyRequest
from app.auth.tokens import revoke_session
from app.context import Context
from app.core.address_limit import ADDRESS_LIMIT
from app.core.errors import RateLimitedError, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=204,
    dependencies=[ADDRESS_LIMIT],
    responses=describe_errors(RateLimitedError),
)
async def request_code(
    context: Context, background_tasks: BackgroundTasks, body: RequestCodeRequest
) -> None:
    await send_code(context, background_tasks, body.email, body.locale, "authentication")


@router.post(
    "/verify",
    dependencies=[ADDRESS_LIMIT],
    responses=describe_errors(
        BirthYearRequiredError, InvalidCredentialsError, UnderageError, RateLimitedError
    ),
)
async def verify_credentials(context: Context, body: VerifyRequest) -> SessionResponse:
    return await service.sign_in(context, body)


@router.post("/sign-out", status_code=204, responses=describe_errors(UnauthorizedError))
async def sign_out(context: Context, auth_session: CurrentAuthSession) -> None:
    await revoke_session(context, auth_session.id)
