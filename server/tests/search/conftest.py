import pytest


@pytest.fixture
def search_community(factory, community, member):
    async def list_types_and_titles(query, viewer=member):
        items = await factory.list_items(f"/communities/{community.id}/search", viewer, query=query)
        return [(item["type"], item["title"]) for item in items]

    return list_types_and_titles


@pytest.fixture
def create_matches(factory):
    async def create_one_match_per_type(community):
        await factory.create_announcement(community, title="Boiler notice")
        await factory.create_poll(community, question="Boiler vote")
        await factory.create_thread(community, title="Boiler talk")
        await factory.create_event(community, title="Boiler visit")
        await factory.upload_file(community, name="Boiler.pdf")

    return create_one_match_per_type
