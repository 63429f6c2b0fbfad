"""The state that both mock stores have."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from fastapi import FastAPI

from tests.support.clock import START_TIME
from tests.support.store_requests import PRODUCT_ID, PURCHASE_TOKEN


@dataclass
class MockPurchase:
    purchaser_id: UUID | None
    state: str = "active"
    product_id: str = PRODUCT_ID
    expires_at: datetime = START_TIME + timedelta(days=30)
    is_acknowledged: bool = False


class MockStore:
    def __init__(self):
        self.purchases = {}
        self.request_paths = []
        # When set, this response replaces every other.
        self.outage_response = None
        self.app = FastAPI()
        self.app.middleware("http")(self._record_request)

    def add_purchase(self, purchaser_id, purchase_token=PURCHASE_TOKEN, **fields):
        self.purchases[purchase_token] = MockPurchase(purchaser_id, **fields)
        return self.purchases[purchase_token]

    async def _record_request(self, request, call_next):
        self.request_paths.append(request.url.path)
        return self.outage_response or await call_next(request)
