from dev.fakes import extract_sign_in_code
from dev.seed.scenario import seed_empty_database
from tests.support.factory import Account


async def sign_in(client, adapters, email):
    await client.post("/auth/request-code", json={"email": email})
    code = extract_sign_in_code(adapters.email_sender.emails[-1])
    body = (await client.post("/auth/verify", json={"email": email, "code": code})).json()
    return Account(body["user"]["id"], email, body["token"])


async def test_seed_fills_every_section_of_the_dashboard(
    client, factory, session_factory, adapters
):
    async with session_factory.begin() as session:
        await seed_empty_database(session, adapters)

    maria = await sign_in(client, adapters, "maria@example.org")
    dashboard = await factory.get_json("/dashboard", maria)
    sections = ["announcements", "polls", "events", "files", "threads"]
    assert {section: len(dashboard[section]) for section in sections} == {
        "announcements": 1,
        "polls": 2,
        "events": 2,
        "files": 1,
        "threads": 1,
    }
