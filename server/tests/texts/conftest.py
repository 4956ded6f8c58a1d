import pytest


@pytest.fixture
async def spanish_reader(factory, community):
    return await factory.create_member(community, name="María Ortiz", locale="es")


@pytest.fixture
async def spanish_organizer(factory, community):
    return await factory.create_member(community, name="Luis Vega", role="organizer", locale="es")
