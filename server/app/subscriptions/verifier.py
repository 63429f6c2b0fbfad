"""The interface through which the server asks a store about a purchase."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from typing_extensions import TypeAliasType

Store = TypeAliasType("Store", Literal["apple", "google"])


@dataclass(frozen=True)
class VerifiedPurchase:
    purchase_id: str
    purchaser_account_id: UUID | None
    expires_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase: ...
