from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.models.users import User

TEST_LOGINS = {
    "dana@example.org": "Dana Reyes",
    "luc@example.org": "Luc Martin",
    "maria@example.org": "María Ortiz",
}


async def seed_empty_database(session: AsyncSession, storage: FileStorage) -> None:
    if await session.scalar(select(User.id).limit(1)):
        return
    session.add_all(User(email=email, display_name=name) for email, name in TEST_LOGINS.items())
