"""Server configuration, read from environment variables."""

from typing import Annotated, Literal, TypeVar

from limits import parse_many
from pydantic import AfterValidator, EmailStr, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


def _validate_rate_limit(limit: str) -> str:
    """slowapi only logs a limit that it cannot parse, and then applies none."""
    parse_many(limit)
    return limit


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class ModelSettings(EnvironmentSettings):
    model_base_url: HttpUrl
    model_name: str
    model_api_key: SecretStr | None = None
    model_idle_timeout_seconds: float = 30
    model_total_timeout_seconds: float = 90


class Settings(DatabaseSettings, ModelSettings):
    session_secret: Annotated[SecretStr, Field(min_length=32)]

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)]
    smtp_sender: EmailStr
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    model_provider_name: str
    operator_name: str
    operator_email: EmailStr

    auth_address_limit: Annotated[str, AfterValidator(_validate_rate_limit)] = "20/minute;200/hour"
    websocket_idle_timeout_seconds: float = 10


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit and name each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        field_errors = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid configuration. {'; '.join(field_errors)}") from None
