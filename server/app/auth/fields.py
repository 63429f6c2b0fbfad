"""The validation rules of each credential, shared by the API and the web forms."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

MAX_PASSWORD_LENGTH = 128


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


def _convert_to_lowercase(value: object) -> object:
    return value.lower() if isinstance(value, str) else value


def _reject_encoded_word(email: str) -> str:
    # A mail header would decode this MIME syntax into a different address, or a line break.
    if "=?" in email:
        raise ValueError("email must not contain an encoded word")
    return email


# Lowercase comes before validation, because it can make an address longer in UTF-8.
Email = Annotated[
    EmailStr, BeforeValidator(_convert_to_lowercase), AfterValidator(_reject_encoded_word)
]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_whitespace)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
