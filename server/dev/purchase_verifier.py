"""A stand-in for both stores. It accepts `fake:<purchaser account UUID>:<any purchase ID>`."""

import re
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from app.subscriptions.errors import PurchaseInvalidError
from app.subscriptions.verifier import VerifiedPurchase

SUBSCRIPTION_PERIOD = timedelta(days=30)
PURCHASE_TOKEN_PATTERN = re.compile(r"fake:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):.+")


class FakePurchaseVerifier:
    """A purchase lasts for SUBSCRIPTION_PERIOD from its first verification, and never renews."""

    def __init__(self, get_current_time: Callable[[], datetime]) -> None:
        self._get_current_time = get_current_time
        self._expiry_by_token: dict[str, datetime] = {}

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        match = PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise PurchaseInvalidError
        expires_at = self._expiry_by_token.setdefault(
            purchase_token, self._get_current_time() + SUBSCRIPTION_PERIOD
        )
        return VerifiedPurchase(purchase_token, UUID(match[1]), expires_at)

    async def acknowledge_purchase(self, purchase_token: str) -> None:
        """No fake purchase needs an acknowledgement."""

    def set_expiry(self, purchase_token: str, expires_at: datetime) -> None:
        self._expiry_by_token[purchase_token] = expires_at
