from dev.seed.scenario import seed_empty_database
from tests.support.factory import Account


async def test_seed_fills_every_section_of_the_dashboard(
    factory, session_factory, adapters, sign_in
):
    async with session_factory.begin() as session:
        await seed_empty_database(session, adapters)

    body = await sign_in("maria@example.org")
    maria = Account(body["user"]["id"], "maria@example.org", body["token"])
    dashboard = await factory.get_json("/dashboard", maria)
    sections = ["meetings", "announcements", "polls", "events", "files", "threads"]
    assert {section: len(dashboard[section]) for section in sections} == {
        "meetings": 1,
        "announcements": 1,
        "polls": 3,
        "events": 3,
        "files": 1,
        "threads": 1,
    }
