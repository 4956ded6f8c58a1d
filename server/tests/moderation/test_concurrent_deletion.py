import asyncio

import pytest
from sqlalchemy import delete

from convoca.models.discussions import Thread
from convoca.models.files import File
from tests.support.locking import wait_until_blocked_or_done


@pytest.mark.parametrize("create_target", ["post", "announcement", "file"], indirect=True)
async def test_hide_that_waits_for_the_deletion_of_its_target_is_refused(
    moderation, factory, community, create_target, moderator
):
    target = await create_target(community)

    async with factory.session_factory.begin() as session:
        await session.execute(delete(File))
        await session.execute(delete(Thread))
        hide_task = asyncio.create_task(moderation.send_action(moderator, "hide", target))
        await wait_until_blocked_or_done(factory, [hide_task])

    assert (await hide_task).status_code == 404
