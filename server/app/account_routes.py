"""The routes that manage an account. None of them receives journal text."""

from fastapi import APIRouter

from app.accounts.router import router as accounts_router
from app.core.settings import Settings


def create_account_router(settings: Settings) -> APIRouter:
    router = APIRouter()
    router.include_router(accounts_router)
    return router
