from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel, Entitlement, Locale
from app.usage.schemas import Plans, Usage


class AccountResponse(ApiModel):
    id: UUID
    email: str
    birth_year: int
    locale: Locale
    created_at: datetime
    has_password: bool
    entitlement: Entitlement
    entitlement_expires_at: datetime | None
    limits: Plans
    usage: Usage
    model_provider_name: str


class UpdateAccountRequest(ApiModel):
    locale: Locale
