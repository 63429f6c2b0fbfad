"""Routes through which the app's tests prepare accounts and inspect the stand-ins."""

import json
from typing import Any
from uuid import uuid4

from fastapi import APIRouter, HTTPException
from pydantic import NonNegativeInt
from sqlalchemy import update

from app.auth.dependencies import CurrentAccount
from app.auth.fields import Email, NewPassword
from app.auth.schemas import SessionResponse
from app.auth.service import describe_session
from app.auth.tokens import issue_token
from app.context import Context
from app.core.schemas import ApiModel, Entitlement, Locale
from app.subscriptions.models import Subscription
from dev.accounts import insert_usage, save_account, subscribe_account
from dev.model_provider import FakeModelProvider
from dev.purchase_verifier import FakePurchaseVerifier
from dev.smtp_sink import SmtpSink


class CreateAccountRequest(ApiModel):
    entitlement: Entitlement = "free"
    password: NewPassword | None = None
    locale: Locale = "en"
    message_count: NonNegativeInt = 0
    interpretation_count: NonNegativeInt = 0


def create_dev_router(
    smtp_sink: SmtpSink, provider: FakeModelProvider, verifier: FakePurchaseVerifier
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/emails/latest")
    async def get_latest_email(email: Email) -> dict[str, str]:
        received = await smtp_sink.read_latest_email(email)
        if received is None:
            raise HTTPException(404, f"The SMTP sink has no email for {email}.")
        return {"code": received.code, "subject": received.subject, "body": received.body}

    @router.get("/provider-requests")
    async def list_provider_requests(contains: str = "") -> list[dict[str, Any]]:
        # The user's text is inside a JSON document, where quotes and line breaks are escaped.
        escaped = json.dumps(contains, ensure_ascii=False)[1:-1]
        return [
            body
            for body in provider.requests
            if any(escaped in message["content"] for message in body["messages"])
        ]

    @router.post("/accounts")
    async def create_account(context: Context, body: CreateAccountRequest) -> SessionResponse:
        email = f"{uuid4().hex[:16]}@example.com"
        account = await save_account(context, email, body.password, body.locale)
        if body.entitlement == "premium":
            await subscribe_account(context, account)
        await insert_usage(context, account, body.message_count, body.interpretation_count)
        return await describe_session(context, await issue_token(context, account.id))

    @router.post("/subscription/expire", status_code=204)
    async def expire_subscription(context: Context, account: CurrentAccount) -> None:
        if account.subscription is None:
            return
        now = context.get_current_time()
        verifier.set_expiry(account.subscription.purchase_token, now)
        async with context.session_factory.begin() as session:
            await session.execute(
                update(Subscription).filter_by(account_id=account.id).values(expires_at=now)
            )

    return router
