"""An unsubscribe token lets its holder turn off one user's e-mail alerts, and nothing else."""

import hmac
from uuid import UUID

from convoca.core.settings import Settings


def encode_unsubscribe_token(settings: Settings, user_id: UUID) -> str:
    key = settings.secret_key.get_secret_value().encode()
    signature = hmac.digest(key, f"unsubscribe:{user_id}".encode(), "sha256")
    return f"{user_id.hex}-{signature[:16].hex()}"


def decode_unsubscribe_token(settings: Settings, token: str) -> UUID | None:
    """Return the user's id, or None if `token` is malformed or has a wrong signature."""
    try:
        user_id = UUID(token.partition("-")[0])
    except ValueError:
        return None
    expected_token = encode_unsubscribe_token(settings, user_id)
    return user_id if hmac.compare_digest(token.encode(), expected_token.encode()) else None
