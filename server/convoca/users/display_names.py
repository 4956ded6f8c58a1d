"""Keeps a member from being taken for another member, or for a deleted account."""

import re
from collections import Counter
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, Uuid, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import select_root_id
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.core.text import build_comparison_key, normalize_code, normalize_search_text
from convoca.core.translations import get_translation
from convoca.models.communities import Membership
from convoca.models.users import Language
from convoca.users.schemas import UserSummary

# No digits, which would read as a unit number, and no vowels, which would form words.
NAME_TAG_ALPHABET = "BDGHJLMNPQRSTVXZ"
NAME_TAG_LENGTH = 4
NAME_TAG_PATTERN = re.compile(rf"#[{NAME_TAG_ALPHABET}]{{{NAME_TAG_LENGTH}}}\b", re.IGNORECASE)


def require_unreserved_name(display_name: str) -> None:
    """Refuse what the app shows for a deleted account, in any language, and an imitated tag."""
    visible_name = build_comparison_key(display_name)
    reserved_names = {
        normalize_code(get_translation(language, "members", "deleted")) for language in Language
    }
    if normalize_code(visible_name) in reserved_names or NAME_TAG_PATTERN.search(visible_name):
        raise InvalidInputError(ErrorCode.RESERVED_NAME, "body.displayName: is reserved")


def build_name_tag(user_id: UUID) -> str:
    indexes = (byte % len(NAME_TAG_ALPHABET) for byte in user_id.bytes[:NAME_TAG_LENGTH])
    return "".join(NAME_TAG_ALPHABET[index] for index in indexes)


def format_tagged_name(display_name: str, name_tag: str | None) -> str:
    return f"{display_name} #{name_tag}" if name_tag else display_name


def select_ids_with_duplicate_name(
    community_id: UUID, search_names: Mapping[UUID, str]
) -> Select[UUID]:
    """Select the keys of `search_names` whose name another member of the root community has."""
    listed_users = (
        func.unnest(
            literal(list(search_names), ARRAY(Uuid)),
            literal(list(search_names.values()), ARRAY(Text)),
        )
        .table_valued("user_id", "search_name")
        .render_derived()
    )
    return select(listed_users.c.user_id).where(
        exists().where(
            Membership.community_id == select_root_id(community_id),
            Membership.search_name == listed_users.c.search_name,
            Membership.user_id != listed_users.c.user_id,
            Membership.ended_at.is_(None),
        )
    )


async def assign_name_tags(
    session: AsyncSession, community_id: UUID, users: Sequence[UserSummary]
) -> None:
    """Set `name_tag` on each of `users` who shares a name with a member or with another of them."""
    search_names = {user.id: normalize_search_text(user.display_name) for user in users}
    name_counts = Counter(search_names.values())
    duplicate_ids = set(
        await session.scalars(select_ids_with_duplicate_name(community_id, search_names))
    )
    for user in users:
        if user.id in duplicate_ids or name_counts[search_names[user.id]] > 1:
            user.name_tag = build_name_tag(user.id)


async def get_name_tags(
    session: AsyncSession, community_id: UUID, names_by_user_id: Mapping[UUID, str | None]
) -> dict[UUID, str | None]:
    users = [
        UserSummary(id=user_id, display_name=name or "")
        for user_id, name in names_by_user_id.items()
    ]
    if users:
        await assign_name_tags(session, community_id, users)
    return {user.id: user.name_tag for user in users}
