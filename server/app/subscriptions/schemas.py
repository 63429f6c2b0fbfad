from typing import Annotated

from pydantic import Field

from app.core.schemas import ApiModel
from app.subscriptions.verifier import Store


class SubmitPurchaseRequest(ApiModel):
    """`purchaseToken` is a StoreKit transaction ID or a Play Billing purchase token."""

    store: Store
    purchase_token: Annotated[str, Field(max_length=2000, pattern=r"^[!-~]+$")]
