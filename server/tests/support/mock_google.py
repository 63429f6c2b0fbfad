"""Google's OAuth token endpoint and the subscription calls of the Play Developer API."""

import json
from uuid import uuid4

from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import HTTPException, Request, Response
from jose import jwt

from app.subscriptions.store_settings import GoogleSettings
from tests.support.keys import encode_private_key
from tests.support.mock_store import MockStore
from tests.support.store_requests import APP_ID, PRODUCT_ID

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
CLIENT_EMAIL = "verifier@example.com"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{APP_ID}/purchases"
GOOGLE_STATES = {
    "active": "SUBSCRIPTION_STATE_ACTIVE",
    "cancelled": "SUBSCRIPTION_STATE_CANCELED",
    "expired": "SUBSCRIPTION_STATE_EXPIRED",
    "billing_retry": "SUBSCRIPTION_STATE_ON_HOLD",
    "grace_period": "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "revoked": "SUBSCRIPTION_STATE_EXPIRED",
    "paused": "SUBSCRIPTION_STATE_PAUSED",
    "pending": "SUBSCRIPTION_STATE_PENDING",
}


def create_google_settings(key_directory, base_url):
    key = {
        "type": "service_account",
        "client_email": CLIENT_EMAIL,
        "private_key": encode_private_key(PRIVATE_KEY),
        "private_key_id": "key-id",
        "token_uri": f"{base_url}/token",
    }
    key_path = key_directory / "google.json"
    key_path.write_text(json.dumps(key))
    return GoogleSettings(google_package_name=APP_ID, google_service_account_file=key_path)


class MockGoogle(MockStore):
    name = "google"

    def __init__(self):
        super().__init__()
        self.access_tokens = set()
        self.access_token_lifetime_seconds = 3599
        self.acknowledgement_status = 204
        self.app.post("/token")(self._create_access_token)
        self.app.get(PURCHASES_PATH + "/subscriptionsv2/tokens/{token}")(self._get_purchase)
        self.app.post(f"{PURCHASES_PATH}/subscriptions/{PRODUCT_ID}/tokens/{{token}}:acknowledge")(
            self._acknowledge_purchase
        )

    async def _create_access_token(self, request: Request):
        form = await request.form()
        claims = jwt.decode(
            form["assertion"], PRIVATE_KEY.public_key(), ["RS256"], audience=str(request.url)
        )
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["iss"] == CLIENT_EMAIL
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        assert claims["exp"] - claims["iat"] <= 3600
        access_token = uuid4().hex
        self.access_tokens.add(access_token)
        return {"access_token": access_token, "expires_in": self.access_token_lifetime_seconds}

    async def _get_purchase(self, request: Request, token: str):
        purchase = self._find_purchase(request, token)
        acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
        line_item = {"productId": purchase.product_id}
        if purchase.state != "pending":
            line_item["expiryTime"] = purchase.expires_at.strftime("%Y-%m-%dT%H:%M:%S.000Z")
        body = {
            "subscriptionState": GOOGLE_STATES[purchase.state],
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [line_item],
        }
        if purchase.purchaser_id:
            body["externalAccountIdentifiers"] = {
                "obfuscatedExternalAccountId": str(purchase.purchaser_id)
            }
        return body

    async def _acknowledge_purchase(self, request: Request, token: str):
        self._find_purchase(request, token).is_acknowledged = self.acknowledgement_status == 204
        return Response(status_code=self.acknowledgement_status)

    def _find_purchase(self, request, token):
        if request.headers["Authorization"].removeprefix("Bearer ") not in self.access_tokens:
            raise HTTPException(401)
        if token not in self.purchases:
            raise HTTPException(400)
        return self.purchases[token]
