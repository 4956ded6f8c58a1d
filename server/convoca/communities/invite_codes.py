import secrets
import textwrap
from datetime import timedelta

from convoca.core.clock import get_current_time
from convoca.models.communities import Community

# Omits 0, O, 1, I and L, and the letters that resemble 2, 5 and 8 in handwriting.
INVITE_CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTUVWXY"
INVITE_CODE_LENGTH = 8
INVITE_CODE_LIFETIME = timedelta(days=30)


def assign_invite_code(community: Community) -> None:
    characters = (secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
    community.invite_code = "".join(characters)
    community.invite_expires_at = get_current_time() + INVITE_CODE_LIFETIME


def group_invite_code(code: str) -> str:
    return " ".join(textwrap.wrap(code, INVITE_CODE_LENGTH // 2))
