import pytest

from tests.support.roster import RosterClient


@pytest.fixture
def roster(factory, community):
    return RosterClient(factory, community)
