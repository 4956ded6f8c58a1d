import pytest

from tests.polls.elections.support import ElectionDriver, RosterDriver


@pytest.fixture
async def ana(factory, community):
    return await factory.create_member(community, name="Ana")


@pytest.fixture
async def jorge(factory, community):
    return await factory.create_member(community, name="Jorge")


@pytest.fixture
async def roster(factory, community, ana, jorge):
    """Five voting entries. Ana, Ruth and Yusuf vote for the three households."""
    driver = RosterDriver(factory, community)
    await driver.add_entry("Ana", "4B", ana)
    await driver.add_entry("Jorge", "4B", jorge)
    await driver.add_entry("Ruth", "4C")
    await driver.add_entry("Yusuf", "10A")
    await driver.add_entry("Mei")
    await driver.add_entry("Tom", "11A", isVoting=False)
    return driver


@pytest.fixture
def create_election(factory, organizer, create_poll, roster):
    async def create_household_poll(kind="single_choice", **fields):
        poll = await create_poll(
            kind, **{"electorate": "households", "paperBallots": True} | fields
        )
        return ElectionDriver(factory, organizer, poll.body)

    return create_household_poll


@pytest.fixture
async def election(create_election):
    """An open, anonymous single-choice poll of the households, with paper ballots."""
    return await create_election()
