"""Verifies and acknowledges a Play Billing purchase token with the Google Play Developer API."""

import re
from datetime import timedelta

import httpx
from jose import jwt
from pydantic import AwareDatetime, BaseModel

from app.context import get_utc_now
from app.core.schemas import ApiModel
from app.subscriptions.errors import PurchaseInvalidError
from app.subscriptions.store_requests import (
    parse_account_id,
    parse_store_response,
    require_success,
    send_store_request,
)
from app.subscriptions.store_settings import GoogleSettings, read_service_account_key
from app.subscriptions.verifier import PRODUCT_ID, VerifiedPurchase

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=30)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)

# Keeps a token inside one URL path segment, and excludes the segments "." and "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*")
# Google returns 410 from 60 days after a subscription expired.
INVALID_PURCHASE_STATUSES = {400, 404, 410}
ACCESS_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: int


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class ExternalAccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str = ""


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    external_account_identifiers: ExternalAccountIdentifiers = ExternalAccountIdentifiers()


class GooglePurchaseVerifier:
    def __init__(self, settings: GoogleSettings, api_url: str) -> None:
        self._key = read_service_account_key(settings.google_service_account_file)
        self._purchases_url = (
            f"{api_url}/androidpublisher/v3/applications/{settings.google_package_name}/purchases"
        )
        self._access_token: str | None = None
        self._access_token_expires_at = get_utc_now()

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise PurchaseInvalidError
        response = await self._call_api("GET", f"subscriptionsv2/tokens/{purchase_token}")
        if response.status_code in INVALID_PURCHASE_STATUSES:
            raise PurchaseInvalidError
        purchase = parse_store_response(response, SubscriptionPurchase)
        line_items = [item for item in purchase.line_items if item.product_id == PRODUCT_ID]
        if not line_items:
            raise PurchaseInvalidError
        has_access = purchase.subscription_state in ACCESS_STATES
        return VerifiedPurchase(
            purchase_id=purchase_token,
            purchaser_account_id=parse_account_id(
                purchase.external_account_identifiers.obfuscated_external_account_id
            ),
            expires_at=line_items[0].expiry_time if has_access else None,
            needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    async def acknowledge_purchase(self, purchase_token: str) -> None:
        path = f"subscriptions/{PRODUCT_ID}/tokens/{purchase_token}:acknowledge"
        require_success(await self._call_api("POST", path, body={}))

    async def _call_api(self, method: str, path: str, body: object = None) -> httpx.Response:
        if self._access_token is None or self._access_token_expires_at <= get_utc_now():
            await self._refresh_access_token()
        response = await send_store_request(
            method,
            f"{self._purchases_url}/{path}",
            headers={"Authorization": f"Bearer {self._access_token}"},
            json=body,
        )
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._access_token = None
        return response

    async def _refresh_access_token(self) -> None:
        now = get_utc_now()
        claims = {
            "iss": self._key.client_email,
            "scope": OAUTH_SCOPE,
            "aud": self._key.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        private_key = self._key.private_key.get_secret_value()
        assertion = jwt.encode(claims, private_key, "RS256", {"kid": self._key.private_key_id})
        response = await send_store_request(
            "POST",
            self._key.token_uri,
            data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion},
        )
        grant = parse_store_response(response, AccessTokenResponse)
        self._access_token = grant.access_token
        self._access_token_expires_at = (
            now + timedelta(seconds=grant.expires_in) - ACCESS_TOKEN_EXPIRY_MARGIN
        )
