from types import SimpleNamespace

import pytest

from tests.support.meetings import create_meeting
from tests.support.roster import RosterClient


@pytest.fixture
async def ana(factory, community):
    return await factory.create_member(community, name="Ana")


@pytest.fixture
async def ruth(factory, community):
    return await factory.create_member(community, name="Ruth")


@pytest.fixture
async def meeting(factory, community):
    return await create_meeting(factory, community, quorumCount=2, maxProxiesPerHolder=1)


@pytest.fixture
async def motion(meeting, ana, ruth):
    """An unopened motion of the started meeting, at which Ana holds Ruth's proxy."""
    await meeting.send_proxy(ruth, ana)
    await meeting.start_meeting(ana)
    return await meeting.add_motion()


@pytest.fixture
async def entries(factory, community, ana):
    """Ana votes for 4B, where Jorge also lives. Yusuf votes for 10A. Only Ana has an account."""
    roster = RosterClient(factory, community)
    entries_by_name = {}
    for name, household in [("Ana", "4B"), ("Jorge", "4B"), ("Yusuf", "10A")]:
        entry = await roster.create_entry(name, household=household)
        entries_by_name[name] = SimpleNamespace(id=entry["id"])
    await roster.link_entry({"id": entries_by_name["Ana"].id}, ana)
    return entries_by_name


@pytest.fixture
async def household_meeting(factory, community, entries):
    return await create_meeting(factory, community, electorate="households", maxProxiesPerHolder=1)
