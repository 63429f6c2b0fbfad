"""The interface through which the server verifies a purchase with its store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from typing_extensions import TypeAliasType

# The subscription's ID in both stores. The app's createStoreBilling.ts has the same value.
PRODUCT_ID = "umbral_premium_monthly"

Store = TypeAliasType("Store", Literal["apple", "google"])


@dataclass(frozen=True)
class VerifiedPurchase:
    # The same for every renewal of one subscription.
    purchase_id: str
    # The account that the app named at checkout. None for a purchase made outside the app.
    purchaser_account_id: UUID | None
    # The end of access. None when the store grants none, as after expiry or a refund.
    expires_at: datetime | None
    needs_acknowledgement: bool = False


class PurchaseVerifier(Protocol):
    """Both methods raise StoreUnavailableError when the store returns no valid response."""

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        """Raise PurchaseInvalidError unless the token is for this app's subscription product."""

    async def acknowledge_purchase(self, purchase_token: str) -> None:
        """Confirm delivery of a purchase whose `needs_acknowledgement` is true."""
