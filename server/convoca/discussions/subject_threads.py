"""The threads that belong to a poll, an event or an announcement."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.locks import prevent_deletion
from convoca.core.search_text import build_search_text
from convoca.models.communities import Community
from convoca.models.discussions import SubjectType, Thread, ThreadSubject
from convoca.models.users import Language


async def create_subject_thread(
    session: AsyncSession,
    subject_type: SubjectType,
    subject_id: UUID,
    *,
    community_id: UUID,
    title: str,
) -> UUID:
    await prevent_deletion(session, Community, community_id)
    thread = Thread(
        community_id=community_id,
        title=title,
        search_text=build_search_text(title),
        subject_type=subject_type,
        subject_id=subject_id,
    )
    session.add(thread)
    await session.flush()
    return thread.id


async def copy_titles_to_thread(session: AsyncSession, subject: ThreadSubject) -> None:
    """Give the subject's thread its title, in the original and in each translation."""
    title = subject.list_plain_texts(None)[0]
    translations = {
        language: {"title": subject.list_plain_texts(Language(language))[0]}
        for language in subject.translations
    }
    await session.execute(
        update(Thread)
        .where(Thread.id == subject.thread_id)
        .values(title=title, translations=translations, search_text=build_search_text(title))
    )


async def set_title_hidden(session: AsyncSession, thread_id: UUID, *, is_hidden: bool) -> None:
    await session.execute(
        update(Thread).where(Thread.id == thread_id).values(is_title_hidden=is_hidden)
    )


async def delete_thread(session: AsyncSession, thread_id: UUID) -> None:
    await session.execute(delete(Thread).where(Thread.id == thread_id))
