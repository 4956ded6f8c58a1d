import asyncio

import pytest

from convoca.cli import main


@pytest.fixture
def configure_cli(monkeypatch, tmp_path):
    # The working directory changes so that a developer's .env file is not read.
    monkeypatch.chdir(tmp_path)

    def set_storage_variables(settings, adapters):
        monkeypatch.setenv("DATABASE_URL", settings.database_url)
        monkeypatch.setenv("FILE_STORAGE_DIRECTORY", str(adapters.file_storage.directory))
        monkeypatch.setenv("BALLOT_KEY_DIRECTORY", str(adapters.ballot_key_store.directory))

    return set_storage_variables


@pytest.fixture
def run_cli(app, settings, adapters, configure_cli):
    configure_cli(settings, adapters)
    # `main` starts its own event loop.
    return lambda *argv: asyncio.to_thread(main, list(map(str, argv)))


@pytest.fixture
async def anonymous_poll(factory, community, member):
    """An open poll in which the member has voted yes."""
    poll = await factory.create_poll(community, "yes_no", labels=(), anonymous=True)
    await factory.cast_ballot(poll, member, choice="yes")
    return poll
