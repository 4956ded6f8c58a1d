"""Requests and responses hold "@name". A stored body holds the id of a Mention in its place."""

import re
from collections import defaultdict
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import select_member_ids
from convoca.core.locks import lock_row
from convoca.core.search_text import build_search_text
from convoca.core.translations import get_translation
from convoca.discussions.schemas import MAX_MENTION_COUNT, MentionedMember
from convoca.models.communities import Community, Membership
from convoca.models.conversation import Mention
from convoca.models.discussions import Post
from convoca.models.users import Language, User

DELETED_NAMES = {language: get_translation(language, "members", "deleted") for language in Language}


def render_mentions(
    body: SQLColumnExpression[str | None], language: Language | None
) -> ColumnElement[str]:
    # Revision 0015 defines the SQL function.
    return func.render_mentions(body, DELETED_NAMES[language or Language.EN], type_=Text)


def render_mentions_for_community(
    body: SQLColumnExpression[str | None], community_id: SQLColumnExpression[UUID]
) -> ColumnElement[str]:
    deleted_name = (
        select(case(DELETED_NAMES, value=Community.language))
        .where(Community.id == community_id)
        .correlate_except(Community)
    )
    return func.render_mentions(body, deleted_name.scalar_subquery(), type_=Text)


def replace_names_with_tokens(text: str, tokens_by_name: dict[str, list[str]]) -> str:
    """Namesakes take their tokens in order. The last token of a name also serves repetitions."""

    def take_token(match: re.Match[str]) -> str:
        tokens = tokens_by_name[match[1]]
        return tokens.pop(0) if len(tokens) > 1 else tokens[0]

    names = "|".join(map(re.escape, sorted(tokens_by_name, key=len, reverse=True)))
    pattern = re.compile(rf"@({names})(?!\w)")
    return pattern.sub(take_token, text, count=MAX_MENTION_COUNT) if names else text


async def encode_mentions(
    session: AsyncSession, post: Post, community_id: UUID, members: list[MentionedMember]
) -> list[UUID]:
    """Encode `members` in the post's body, and return those whom it had not mentioned before.

    The name of someone who is not a member of `community_id` stays plain text.
    """
    if not members:
        return []
    earlier_mentions = await session.scalars(select(Mention).filter_by(post_id=post.id))
    earlier_ids = {mention.user_id: mention.id for mention in earlier_mentions}
    new_user_ids = [member.user_id for member in members if member.user_id not in earlier_ids]
    member_ids = select_member_ids(community_id).where(Membership.user_id.in_(new_user_ids))
    new_ids = {user_id: uuid4() for user_id in await session.scalars(member_ids)}

    tokens_by_name = defaultdict(list)
    for member in members:
        if mention_id := earlier_ids.get(member.user_id) or new_ids.get(member.user_id):
            tokens_by_name[member.name].append(f"<@{mention_id}>")
    post.body = replace_names_with_tokens(post.body, tokens_by_name)

    mentioned_ids = [user_id for user_id in new_ids if str(new_ids[user_id]) in post.body]
    session.add_all(
        Mention(id=new_ids[user_id], post_id=post.id, user_id=user_id) for user_id in mentioned_ids
    )
    await index_mentioned_names(session, post.id)
    return mentioned_ids


def select_post_ids_with_outdated_names() -> Select[UUID]:
    return (
        select(Mention.post_id)
        .outerjoin(User, User.id == Mention.user_id)
        .where(Mention.indexed_name.is_distinct_from(User.display_name))
        .distinct()
    )


async def index_mentioned_names(session: AsyncSession, post_id: UUID) -> None:
    """Make search find a post by the current names of those whom it mentions, and no others."""
    post = await lock_row(session, Post, post_id)
    if post is None:
        return
    rows = await session.execute(
        select(Mention, User.display_name)
        .outerjoin(User, User.id == Mention.user_id)
        .where(Mention.post_id == post_id)
    )
    for mention, display_name in rows:
        mention.indexed_name = display_name
    result = await session.execute(select(func.render_mentions(post.body, "")))
    post.search_text = build_search_text(result.scalar_one())


async def index_mentions_of_user(session: AsyncSession, user_id: UUID) -> None:
    post_ids = select(Mention.post_id).filter_by(user_id=user_id).order_by(Mention.post_id)
    for post_id in await session.scalars(post_ids):
        await index_mentioned_names(session, post_id)
