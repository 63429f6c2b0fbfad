"""One environment of the App Store Server API, with Get All Subscription Statuses only."""

from datetime import timedelta

from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import Request
from fastapi.responses import JSONResponse
from jose import jwt

from app.subscriptions.store_settings import AppleSettings
from tests.support.clock import START_TIME
from tests.support.keys import encode_private_key
from tests.support.mock_store import MockStore
from tests.support.store_requests import APP_ID

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
STATUS_BY_STATE = {
    "active": 1,
    "cancelled": 1,
    "expired": 2,
    "billing_retry": 3,
    "grace_period": 4,
    "revoked": 5,
}


def create_apple_settings(key_directory):
    key_path = key_directory / "apple.p8"
    key_path.write_text(encode_private_key(PRIVATE_KEY))
    return AppleSettings(
        apple_bundle_id=APP_ID,
        apple_issuer_id="issuer-id",
        apple_key_id="key-id",
        apple_private_key_file=key_path,
    )


class MockApple(MockStore):
    name = "apple"

    def __init__(self):
        super().__init__()
        self.bundle_id = APP_ID
        self.app.get("/inApps/v1/subscriptions/{transaction_id}")(self._get_statuses)

    async def _get_statuses(self, request: Request, transaction_id: str):
        _check_api_token(request.headers["Authorization"].removeprefix("Bearer "))
        purchase = self.purchases.get(transaction_id)
        if purchase is None:
            error = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
            return JSONResponse(error, 404)
        return {"data": [{"lastTransactions": [self._describe_purchase(purchase)]}]}

    def _describe_purchase(self, purchase):
        transaction = {
            "originalTransactionId": "2000000000000001",
            "bundleId": self.bundle_id,
            "productId": purchase.product_id,
            "expiresDate": _convert_to_milliseconds(purchase.expires_at),
        }
        renewal_info = {"autoRenewStatus": 0 if purchase.state == "cancelled" else 1}
        if purchase.purchaser_id:
            transaction["appAccountToken"] = str(purchase.purchaser_id)
        if purchase.state == "grace_period":
            renewal_info["gracePeriodExpiresDate"] = transaction["expiresDate"]
            transaction["expiresDate"] = _convert_to_milliseconds(START_TIME - timedelta(days=1))
        return {
            "status": STATUS_BY_STATE[purchase.state],
            "signedTransactionInfo": jwt.encode(transaction, PRIVATE_KEY, "ES256"),
            "signedRenewalInfo": jwt.encode(renewal_info, PRIVATE_KEY, "ES256"),
        }


def _check_api_token(token):
    claims = jwt.decode(token, PRIVATE_KEY.public_key(), ["ES256"], audience="appstoreconnect-v1")
    assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "key-id", "typ": "JWT"}
    assert (claims["iss"], claims["bid"], "aud" in claims) == ("issuer-id", APP_ID, True)
    assert claims["exp"] - claims["iat"] <= 3600


def _convert_to_milliseconds(instant):
    return int(instant.timestamp() * 1000)
