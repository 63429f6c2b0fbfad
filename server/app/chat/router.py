from fastapi import APIRouter, Request, WebSocket

from app.auth.dependencies import CurrentAccount
from app.chat import service
from app.chat.errors import MessageTooLongError, PersonaLockedError
from app.chat.schemas import ChatRequest, ChatResponse
from app.chat.stream import serve_chat_stream
from app.context import Context
from app.core.cancellation import run_until_disconnect
from app.core.errors import describe_errors
from app.llm.errors import PROVIDER_ERRORS
from app.usage.errors import FairUseLimitReachedError, MessageLimitReachedError

router = APIRouter(prefix="/chat", tags=["chat"])


@router.post(
    "",
    responses=describe_errors(
        PersonaLockedError,
        MessageTooLongError,
        MessageLimitReachedError,
        FairUseLimitReachedError,
        *PROVIDER_ERRORS,
    ),
)
async def create_reply(
    context: Context, account: CurrentAccount, body: ChatRequest, request: Request
) -> ChatResponse:
    return await run_until_disconnect(request.receive, service.create_reply(context, account, body))


@router.websocket("/stream")
async def stream_reply(context: Context, websocket: WebSocket) -> None:
    await serve_chat_stream(context, websocket)
