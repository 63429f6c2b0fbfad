"""The routes that manage an account. None of them receives journal text."""

from fastapi import APIRouter

from app.accounts.router import router as accounts_router
from app.auth.router import router as auth_router
from app.pages.router import router as pages_router
from app.subscriptions.router import router as subscriptions_router

account_router = APIRouter()
account_router.include_router(auth_router)
account_router.include_router(accounts_router)
account_router.include_router(subscriptions_router)
account_router.include_router(pages_router)
