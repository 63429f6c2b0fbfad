"""Each store's credentials, read from environment variables and key files."""

from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, BaseModel, FilePath, SecretStr

from app.core.settings import EnvironmentSettings


class ServiceAccountKey(BaseModel):
    """The fields of a Google service account's JSON key file that the server uses."""

    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str


def read_service_account_key(path: Path) -> ServiceAccountKey:
    return ServiceAccountKey.model_validate_json(path.read_bytes())


def _validate_pem_file(path: Path) -> Path:
    load_pem_private_key(path.read_bytes(), password=None)
    return path


def _validate_service_account_file(path: Path) -> Path:
    private_key = read_service_account_key(path).private_key
    load_pem_private_key(private_key.get_secret_value().encode(), password=None)
    return path


class AppleSettings(EnvironmentSettings):
    apple_bundle_id: str
    apple_issuer_id: str
    apple_key_id: str
    apple_private_key_file: Annotated[FilePath, AfterValidator(_validate_pem_file)]


class GoogleSettings(EnvironmentSettings):
    google_package_name: str
    google_service_account_file: Annotated[FilePath, AfterValidator(_validate_service_account_file)]
