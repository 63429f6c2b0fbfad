import hmac

from app.core.settings import Settings


def compute_keyed_hash(settings: Settings, *values: str) -> str:
    """Hash `values` with SESSION_SECRET, so that a copy of the database cannot confirm a guess."""
    # A derived key keeps these hashes apart from token signatures, which are also HMAC-SHA-256.
    key = hmac.digest(settings.session_secret.get_secret_value().encode(), b"keyed-hash", "sha256")
    return hmac.digest(key, "\0".join(values).encode(), "sha256").hex()
