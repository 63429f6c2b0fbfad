"""The routes that receive journal text. None of them may log a request or response body."""

from fastapi import APIRouter, Depends

from app.accounts.consent import CONSENT_CHECK, ProviderChangedError
from app.auth.errors import UnauthorizedError
from app.chat.router import router as chat_router
from app.core.errors import describe_errors
from app.dreams.router import router as dreams_router
from app.llm.redaction import redact_route_errors
from app.memory.router import router as memory_router
from app.reports.router import router as reports_router

model_router = APIRouter(
    dependencies=[CONSENT_CHECK], responses=describe_errors(ProviderChangedError)
)
model_router.include_router(chat_router)
model_router.include_router(dreams_router)
model_router.include_router(memory_router)

ai_router = APIRouter(
    dependencies=[Depends(redact_route_errors)], responses=describe_errors(UnauthorizedError)
)
ai_router.include_router(model_router)
ai_router.include_router(reports_router)
