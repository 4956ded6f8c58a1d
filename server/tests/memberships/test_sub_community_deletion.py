import asyncio

import pytest

from convoca.models.discussions import Thread
from tests.support.locking import send_queued_requests, wait_until_blocked_or_done


@pytest.fixture
def delete_community(client, organizer):
    return lambda community: client.delete(f"/communities/{community.id}", auth=organizer)


async def test_members_of_a_deleted_sub_community_stay_in_its_parent(
    factory, child, delete_community, get_roles
):
    resident = await factory.create_member(child)

    await delete_community(child)

    assert await get_roles(resident) == {"Elm St Tenants": "member"}


@pytest.mark.parametrize(
    "factory_method",
    [
        "create_announcement",
        "create_poll",
        "create_event",
        "create_thread",
        "upload_file",
        "create_sub_community",
    ],
)
async def test_sub_community_with_content_is_not_deleted(
    factory, child, delete_community, factory_method
):
    await getattr(factory, factory_method)(child)

    response = await delete_community(child)

    assert (response.status_code, response.json()["code"]) == (409, "community_not_empty")


async def test_root_cannot_be_deleted(community, delete_community):
    assert (await delete_community(community)).status_code == 403


async def test_deletion_waits_for_content_that_is_being_saved(factory, child, delete_community):
    async with factory.session_factory.begin() as session:
        session.add(
            Thread(community_id=child.id, title="Rent", search_text="rent", subject_type="general")
        )
        await session.flush()
        deletion = asyncio.create_task(delete_community(child))
        await wait_until_blocked_or_done(factory, [deletion])

    assert (await deletion).json()["code"] == "community_not_empty"


async def test_request_that_waited_for_the_deletion_gets_404(
    client, factory, community, child, organizer, member, delete_community
):
    status_codes = await send_queued_requests(
        factory,
        community.id,
        delete_community(child),
        client.put(f"/communities/{child.id}/members/{member.id}", auth=organizer),
    )

    assert status_codes == [204, 404]
