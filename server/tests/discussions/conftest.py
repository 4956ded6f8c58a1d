import pytest


@pytest.fixture
async def thread_id(factory, community, member):
    """A thread that the organizer started after `member` joined. Its root post has the same id."""
    return (await factory.create_thread(community))["id"]


@pytest.fixture
def posts_path(thread_id):
    return f"/threads/{thread_id}/posts"


@pytest.fixture
def threads_path(community):
    return f"/communities/{community.id}/threads"
