"""Builds a verifier for each store that the environment has credentials for."""

import os

from app.core.settings import EnvironmentSettings, load_settings
from app.subscriptions.apple import ApplePurchaseVerifier
from app.subscriptions.google import GooglePurchaseVerifier
from app.subscriptions.store_settings import AppleSettings, GoogleSettings
from app.subscriptions.verifier import PurchaseVerifier, Store

APPLE_PRODUCTION_URL = "https://api.storekit.apple.com"
APPLE_SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
GOOGLE_API_URL = "https://androidpublisher.googleapis.com"


def create_purchase_verifiers() -> dict[Store, PurchaseVerifier]:
    """Exit and name the missing variables if a store has only some of its credentials."""
    verifiers: dict[Store, PurchaseVerifier] = {}
    if _has_any_credential(AppleSettings):
        verifiers["apple"] = ApplePurchaseVerifier(
            load_settings(AppleSettings), APPLE_PRODUCTION_URL, APPLE_SANDBOX_URL
        )
    if _has_any_credential(GoogleSettings):
        verifiers["google"] = GooglePurchaseVerifier(load_settings(GoogleSettings), GOOGLE_API_URL)
    return verifiers


def _has_any_credential(settings_class: type[EnvironmentSettings]) -> bool:
    fields = settings_class.model_fields.items()
    return any(os.environ.get(name.upper()) for name, field in fields if field.is_required())
