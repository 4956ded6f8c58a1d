from unittest.mock import Mock

import pytest
from sqlalchemy import select

from convoca.models.polls import Poll
from convoca.polls.kinds.likert import LikertKind

# Due polls are closed in the order of their ids.
FAILING_POLL_ID = "00000000-0000-4000-8000-000000000001"


@pytest.fixture(autouse=True)
async def overdue_polls(create_poll, clock, monkeypatch):
    await create_poll("likert", id=FAILING_POLL_ID, question="Failing")
    await create_poll(question="Valid")
    monkeypatch.setattr(LikertKind, "tally_answers", Mock(side_effect=ZeroDivisionError))
    clock.advance_time(days=8)


async def test_job_closes_the_other_polls(factory, run_job):
    await run_job("sync_polls")

    result = await factory.execute_statement(select(Poll.question, Poll.status))
    assert dict(result.all()) == {"Failing": "open", "Valid": "closed"}


async def test_list_closes_the_other_polls(factory, community, organizer):
    items = await factory.list_items(f"/communities/{community.id}/polls", organizer)

    statuses = {item["question"]: item["status"] for item in items}
    assert statuses == {"Failing": "open", "Valid": "closed"}


async def test_dashboard_omits_the_failing_poll(factory, organizer):
    assert (await factory.get_json("/dashboard", organizer))["polls"] == []


async def test_export_holds_both_polls(factory, community, organizer):
    export = await factory.get_json(f"/communities/{community.id}/export", organizer)

    assert [poll["question"] for poll in export["polls"]] == ["Failing", "Valid"]


async def test_failure_is_logged_with_the_poll_id(factory, organizer, caplog):
    await factory.get_json("/dashboard", organizer)

    assert f"poll_id={FAILING_POLL_ID} failed with ZeroDivisionError" in caplog.text
