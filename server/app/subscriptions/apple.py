"""Verifies a StoreKit transaction ID with the App Store Server API."""

from datetime import datetime, timedelta
from typing import Annotated, Any

import httpx
from jose import JWTError, jwt
from pydantic import AwareDatetime, BeforeValidator, ValidationError

from app.context import get_utc_now
from app.core.schemas import ApiModel
from app.subscriptions.errors import PurchaseInvalidError
from app.subscriptions.store_requests import (
    parse_account_id,
    parse_store_response,
    send_store_request,
)
from app.subscriptions.store_settings import AppleSettings
from app.subscriptions.verifier import PRODUCT_ID, VerifiedPurchase

API_TOKEN_LIFETIME = timedelta(minutes=5)

STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4

INVALID_TRANSACTION_ID = 4000006
ACCOUNT_NOT_FOUND = 4040001
TRANSACTION_ID_NOT_FOUND = 4040010
INVALID_PURCHASE_CODES = {INVALID_TRANSACTION_ID, ACCOUNT_NOT_FOUND, TRANSACTION_ID_NOT_FOUND}


def _decode_payload(signed_data: str) -> dict[str, Any]:
    """The signature needs no check: the data comes from Apple over TLS, never from a client."""
    try:
        return jwt.get_unverified_claims(signed_data)
    except JWTError as error:
        raise ValueError("signed_data is not a JWS") from error


class Transaction(ApiModel):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    expires_date: AwareDatetime
    app_account_token: str = ""


class RenewalInfo(ApiModel):
    grace_period_expires_date: AwareDatetime | None = None


class SubscriptionStatus(ApiModel):
    status: int
    signed_transaction_info: Annotated[Transaction, BeforeValidator(_decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(_decode_payload)]

    @property
    def access_expires_at(self) -> datetime | None:
        if self.status == STATUS_ACTIVE:
            return self.signed_transaction_info.expires_date
        if self.status == STATUS_GRACE_PERIOD:
            return self.signed_renewal_info.grace_period_expires_date
        return None


class SubscriptionGroup(ApiModel):
    last_transactions: list[SubscriptionStatus]


class StatusResponse(ApiModel):
    data: list[SubscriptionGroup]


class AppleErrorResponse(ApiModel):
    error_code: int


class ApplePurchaseVerifier:
    def __init__(self, settings: AppleSettings, production_url: str, sandbox_url: str) -> None:
        self._settings = settings
        self._private_key = settings.apple_private_key_file.read_text()
        self._production_url = production_url
        self._sandbox_url = sandbox_url

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        if not purchase_token.isdecimal():
            raise PurchaseInvalidError
        response = await self._request_statuses_with_fallback(purchase_token)
        if _get_error_code(response) in INVALID_PURCHASE_CODES:
            raise PurchaseInvalidError
        status = self._select_status(parse_store_response(response, StatusResponse))
        transaction = status.signed_transaction_info
        return VerifiedPurchase(
            purchase_id=transaction.original_transaction_id,
            purchaser_account_id=parse_account_id(transaction.app_account_token),
            expires_at=status.access_expires_at,
        )

    async def acknowledge_purchase(self, purchase_token: str) -> None:
        """Apple has no such server call: the app finishes the transaction."""

    def _select_status(self, response: StatusResponse) -> SubscriptionStatus:
        """Among the customer's subscriptions to this product, prefer one that grants access."""
        statuses = [
            status
            for group in response.data
            for status in group.last_transactions
            if status.signed_transaction_info.bundle_id == self._settings.apple_bundle_id
            and status.signed_transaction_info.product_id == PRODUCT_ID
        ]
        if not statuses:
            raise PurchaseInvalidError
        return next((status for status in statuses if status.access_expires_at), statuses[0])

    async def _request_statuses_with_fallback(self, transaction_id: str) -> httpx.Response:
        """Query production, then the sandbox, which has TestFlight and App Review purchases."""
        response = await self._request_statuses(self._production_url, transaction_id)
        if _get_error_code(response) == TRANSACTION_ID_NOT_FOUND:
            return await self._request_statuses(self._sandbox_url, transaction_id)
        # Production returns 401 until the app's first release. That says nothing about the
        # purchase, so a sandbox failure after it must not end a paid period.
        if response.status_code == httpx.codes.UNAUTHORIZED:
            sandbox_response = await self._request_statuses(self._sandbox_url, transaction_id)
            if sandbox_response.is_success:
                return sandbox_response
        return response

    async def _request_statuses(self, base_url: str, transaction_id: str) -> httpx.Response:
        return await send_store_request(
            "GET",
            f"{base_url}/inApps/v1/subscriptions/{transaction_id}",
            headers={"Authorization": f"Bearer {self._create_api_token()}"},
        )

    def _create_api_token(self) -> str:
        now = get_utc_now()
        claims = {
            "iss": self._settings.apple_issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.apple_bundle_id,
        }
        return jwt.encode(claims, self._private_key, "ES256", {"kid": self._settings.apple_key_id})


def _get_error_code(response: httpx.Response) -> int | None:
    try:
        return AppleErrorResponse.model_validate_json(response.content).error_code
    except ValidationError:
        return None
