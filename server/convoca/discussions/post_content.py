"""Saves and erases what a post holds besides its text."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.discussions.mentions import encode_mentions
from convoca.discussions.schemas import PostContent
from convoca.images.deletion import delete_images
from convoca.images.ownership import set_inline_images
from convoca.models.conversation import Mention, Reaction
from convoca.models.discussions import Post, Thread
from convoca.models.images import Image
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications


async def save_images_and_mentions(
    session: AsyncSession, actor: Actor, thread: Thread, post: Post, content: PostContent
) -> None:
    community_id = thread.community_id
    await set_inline_images(
        session, Image.post_id, post.id, content, uploader_id=actor.id, community_id=community_id
    )
    if mentioned_ids := await encode_mentions(session, post, community_id, content.mentions):
        await create_notifications(
            session,
            NotificationKind.MEMBER_MENTIONED,
            community_id,
            thread.id,
            actor_id=actor.id,
            recipient_ids=mentioned_ids,
            post_id=post.id,
        )


async def erase_post_content(session: AsyncSession, post: Post) -> None:
    post.body = post.search_text = ""
    await delete_images(session, Image.post_id == post.id)
    await session.execute(delete(Mention).filter_by(post_id=post.id))
    await session.execute(delete(Reaction).filter_by(post_id=post.id))
