import pytest
from sqlalchemy import select

from convoca.models.voters import EligibleVoter


@pytest.fixture
def open_proxy_vote(household_meeting, entries):
    async def open_vote(*, giver_name, holder_name):
        await household_meeting.send_proxy(entries[giver_name], entries[holder_name])
        await household_meeting.start_meeting(entries[holder_name])
        motion = await household_meeting.add_motion(paperBallots=True)
        await household_meeting.execute_poll_action(motion, "open")
        return f"/polls/{motion['id']}"

    return open_vote


async def test_holder_sees_the_name_of_a_removed_giver(
    factory, organizer, entries, ana, open_proxy_vote
):
    poll_path = await open_proxy_vote(giver_name="Yusuf", holder_name="Ana")

    await factory.send_request("DELETE", f"/roster-entries/{entries['Yusuf'].id}", organizer)

    _, giver = await factory.get_json(f"{poll_path}/own-voters", ana)
    assert (giver["displayName"], giver["household"]) == ("Yusuf", "10A")


async def test_teller_sees_the_name_of_a_removed_holder(
    factory, organizer, entries, open_proxy_vote
):
    poll_path = await open_proxy_vote(giver_name="Ana", holder_name="Yusuf")

    await factory.send_request("DELETE", f"/roster-entries/{entries['Yusuf'].id}", organizer)

    [giver] = await factory.list_items(f"{poll_path}/voters", organizer, query="Ana")
    assert giver["holder"]["displayName"] == "Yusuf"


async def test_closed_vote_keeps_no_name_of_a_removed_holder(
    factory, organizer, entries, open_proxy_vote
):
    poll_path = await open_proxy_vote(giver_name="Ana", holder_name="Yusuf")
    await factory.send_request("DELETE", f"/roster-entries/{entries['Yusuf'].id}", organizer)

    await factory.send_request("POST", f"{poll_path}/close", organizer)

    result = await factory.execute_statement(select(EligibleVoter.removed_holder_name))
    assert set(result.scalars()) == {None}
