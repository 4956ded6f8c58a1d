from uuid import uuid4

import pytest


async def test_operator_cancels_an_overdue_poll_whose_key_is_lost(
    factory, community, member, adapters, clock, run_cli
):
    poll = await factory.create_poll(community, "yes_no", labels=(), anonymous=True)
    await factory.cast_ballot(poll, member, choice="yes")
    adapters.ballot_key_store.destroy_key(poll["id"])
    clock.advance_time(days=8)

    await run_cli("cancel-poll", poll["id"])

    detail = await factory.get_json(f"/polls/{poll['id']}", member)
    assert (detail["status"], detail["endedByOperator"]) == ("cancelled", True)


async def test_closed_poll_cannot_be_cancelled(factory, community, organizer, run_cli):
    poll = await factory.create_poll(community)
    await factory.send_request("POST", f"/polls/{poll['id']}/close", organizer)

    with pytest.raises(SystemExit, match="status=closed"):
        await run_cli("cancel-poll", poll["id"])


async def test_unknown_poll_is_reported(run_cli):
    with pytest.raises(SystemExit, match="does not exist"):
        await run_cli("cancel-poll", str(uuid4()))
