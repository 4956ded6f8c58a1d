import pytest


@pytest.fixture
async def announcement(factory, community, member):
    """An announcement that requires acknowledgement, with `member` among its recipients."""
    return await factory.create_announcement(community)


@pytest.fixture
def path(announcement):
    return f"/announcements/{announcement['id']}"


@pytest.fixture
def list_path(community):
    return f"/communities/{community.id}/announcements"
