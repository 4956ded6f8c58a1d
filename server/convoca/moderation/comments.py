"""A poll's free texts as targets. They have no author, so nobody is notified or can be muted."""

from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.models.moderation import TargetType
from convoca.moderation.schemas import CommentTargetResponse, Target
from convoca.polls.access import PollView
from convoca.polls.comment_targets import create_comment_target, decrypt_target_texts
from convoca.polls.results import require_visible_results


async def register_comment(
    session: AsyncSession, *, key_store: BallotKeyStore, view: PollView, text: str
) -> CommentTargetResponse:
    require_visible_results(view)
    target_id = await create_comment_target(session, key_store, view.poll, text)
    return CommentTargetResponse(target_id=target_id)


async def assign_encrypted_bodies(
    session: AsyncSession, key_store: BallotKeyStore, targets: Iterable[Target]
) -> None:
    """Set the body of each comment whose text exists only in encrypted ballots."""
    comments = [
        target for target in targets if target.type is TargetType.COMMENT and not target.body
    ]
    if not comments:
        return
    texts = await decrypt_target_texts(session, key_store, [comment.id for comment in comments])
    for comment in comments:
        comment.body = texts.get(comment.id, "")
