from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator
from pydantic_core import PydanticCustomError

from app.auth.fields import Code, NewPassword, Password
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


class SetPasswordRequest(ApiModel):
    """Requires `currentPassword` or a fresh `code`.

    A session that an emailed code created in the last 10 minutes can omit both, once.
    """

    password: NewPassword
    current_password: Password | None = None
    code: Code | None = None

    @model_validator(mode="after")
    def reject_two_credentials(self) -> Self:
        if self.current_password is not None and self.code is not None:
            raise PydanticCustomError("code_or_password", "Send either code or currentPassword.")
        return self
