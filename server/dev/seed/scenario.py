from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.container import Adapters
from convoca.models.users import User
from dev.seed.announcements import seed_announcements
from dev.seed.communities import seed_communities
from dev.seed.conversation import seed_conversation
from dev.seed.cooperative import seed_cooperative
from dev.seed.discussions import seed_discussions
from dev.seed.events import seed_events
from dev.seed.files import seed_files
from dev.seed.identity import seed_identity
from dev.seed.meetings import seed_meetings
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import cancel_pending_pushes, mark_old_notifications_read
from dev.seed.polls.elections import seed_elections
from dev.seed.polls.paper_polls import seed_paper_polls
from dev.seed.polls.service import seed_polls
from dev.seed.series import seed_series
from dev.seed.users import seed_users


async def seed_empty_database(session: AsyncSession, adapters: Adapters) -> None:
    """Create three communities with content for every screen, unless the database has a user."""
    if await session.scalar(select(User.id).limit(1)):
        return

    await seed_users(session)
    await seed_communities(session)
    await seed_cooperative(session)
    await seed_files(session, adapters.file_storage)
    await seed_announcements(session, adapters.file_storage)
    await seed_polls(session, adapters.ballot_key_store)
    await seed_elections(session, adapters.ballot_key_store)
    await seed_paper_polls(session, adapters.ballot_key_store)
    await seed_events(session)
    await seed_series(session)
    await seed_meetings(session, adapters.ballot_key_store)
    await seed_discussions(session)
    await seed_conversation(session, adapters.file_storage)
    await seed_moderation(session)
    await seed_identity(session, adapters.file_storage)
    await mark_old_notifications_read(session)
    await cancel_pending_pushes(session)
