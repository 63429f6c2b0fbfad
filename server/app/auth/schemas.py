from typing import Annotated, Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from app.accounts.schemas import AccountResponse
from app.auth.fields import Code, Email, Password
from app.core.schemas import ApiModel, Locale


class RequestCodeRequest(ApiModel):
    email: Email
    locale: Locale


class VerifyRequest(ApiModel):
    """Exactly one of `code` and `password` is required.

    Only a code can create an account, and only a new account requires `birthYear`.
    """

    email: Email
    code: Code | None = None
    password: Password | None = None
    birth_year: Annotated[int, Field(ge=1900, le=9999)] | None = None
    locale: Locale
    time_zone: Annotated[str, Field(description="An IANA name. An unknown name means UTC.")]

    @model_validator(mode="after")
    def require_one_credential(self) -> Self:
        if (self.code is None) == (self.password is None):
            raise PydanticCustomError("code_or_password", "Send either code or password.")
        return self


class SessionResponse(ApiModel):
    token: str
    account: AccountResponse
