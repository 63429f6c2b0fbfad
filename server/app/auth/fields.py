"""The validation rules of each credential, shared by the API and the web forms."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

MAX_PASSWORD_LENGTH = 128


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_whitespace)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
