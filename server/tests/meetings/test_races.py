import pytest

from convoca.core.locks import LockScope
from tests.support.locking import send_queued_requests


@pytest.fixture
def send_in_order(factory, meeting):
    async def send_requests(*requests):
        return await send_queued_requests(factory, meeting.id, *requests, scope=LockScope.MEETING)

    return send_requests


@pytest.mark.parametrize(
    ("order", "expected_counts"),
    [
        (["newcomer_arrives", "open"], (3, 1)),
        (["open", "newcomer_arrives"], (2, 1)),
        (["giver_arrives", "open"], (2, 0)),
        (["open", "giver_arrives", "revoke"], (2, 1)),
        (["revoke", "open", "giver_arrives"], (1, 0)),
        (["newcomer_arrives", "holder_leaves", "open"], (1, 0)),
        (["open", "newcomer_arrives", "open"], (2, 1)),
    ],
    ids=str,
)
async def test_vote_has_the_voters_of_one_moment(
    meeting, motion, ana, ruth, member, send_in_order, order, expected_counts
):
    routes = {
        "open": ("POST", f"/polls/{motion['id']}/open"),
        "newcomer_arrives": ("PUT", f"{meeting.path}/attendance/{member.id}"),
        "giver_arrives": ("PUT", f"{meeting.path}/attendance/{ruth.id}"),
        "holder_leaves": ("DELETE", f"{meeting.path}/attendance/{ana.id}"),
        "revoke": ("DELETE", f"{meeting.path}/proxies/{ruth.id}"),
    }

    statuses = await send_in_order(
        *(meeting.send_request(*routes[name], allowsNoQuorum=True) for name in order)
    )

    poll = await meeting.get_poll(motion)
    assert set(statuses) == {204}
    assert (poll["eligibleCount"], poll["meetingVote"]["proxyCount"]) == expected_counts


async def test_concurrent_proxies_respect_the_limit(meeting, ana, ruth, member, send_in_order):
    statuses = await send_in_order(meeting.send_proxy(ruth, ana), meeting.send_proxy(member, ana))

    assert statuses == [204, 409]


async def test_vote_cannot_open_while_the_meeting_ends(meeting, motion, send_in_order):
    statuses = await send_in_order(
        meeting.send_request("POST", f"{meeting.path}/end"),
        meeting.send_poll_action(motion, "open"),
    )

    assert statuses == [200, 409]


async def test_edit_of_a_motion_during_the_deletion_of_its_item_gets_404(factory, meeting, motion):
    item_path = f"/agenda-items/{motion['meetingVote']['agendaItemId']}"
    deletion = meeting.send_request("DELETE", item_path)
    edit = meeting.send_request("PUT", f"/polls/{motion['id']}", **motion)

    statuses = await send_queued_requests(
        factory, motion["id"], deletion, edit, scope=LockScope.POLL
    )

    assert statuses == [204, 404]
