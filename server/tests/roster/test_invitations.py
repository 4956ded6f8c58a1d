import pytest

from convoca.core.clock import get_current_time
from convoca.models.communities import Community


@pytest.fixture
def invite_entries(roster):
    async def send_request(**body):
        return (await roster.send_request("POST", f"{roster.path}/invitations", json=body)).json()

    return send_request


@pytest.fixture
def receive_emails(adapters, send_deliveries):
    async def list_emails():
        await send_deliveries()
        return list(adapters.email_sender.emails)

    return list_emails


async def test_unlinked_entry_gets_the_link_in_its_language(
    community, roster, member, invite_entries, receive_emails
):
    await roster.import_file("Name,E-mail,Language\nAna,ana@example.org,es\nRuth,,")
    await roster.link_entry(await roster.create_entry("Sam", email=member.email), member)

    await invite_entries()

    [email] = await receive_emails()
    assert email.recipient == "ana@example.org"
    assert email.body.startswith("Hola, Ana:")
    assert f"/links/invite/{community.invite_code}" in email.body


async def test_only_the_chosen_entry_is_invited(roster, invite_entries, receive_emails):
    await roster.create_entry(email="ana@example.org")
    ruth = await roster.create_entry("Ruth", email="ruth@example.org")

    await invite_entries(entryIds=[ruth["id"]])

    assert [email.recipient for email in await receive_emails()] == ["ruth@example.org"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 0), (7, 1)])
async def test_entry_is_invited_once_a_week(
    roster, clock, invite_entries, day_count, expected_count
):
    await roster.create_entry(email="ana@example.org")
    await invite_entries()

    clock.advance_time(days=day_count)

    assert await invite_entries() == {"invitedCount": expected_count}


async def test_organizer_sends_at_most_2000_invitations_a_day(roster, invite_entries):
    lines = [f"Resident {index},{index}@example.org" for index in range(2001)]
    await roster.import_file("\n".join(["Name,E-mail", *lines]))

    assert [await invite_entries() for _ in range(4)] == [{"invitedCount": 500}] * 4
    assert (await invite_entries())["code"] == "rate_limited"


async def test_changed_address_cancels_a_queued_invitation(roster, invite_entries, receive_emails):
    entry = await roster.create_entry(email="ana@example.org")
    await invite_entries()

    await roster.update_entry(entry, email="other@example.org")

    assert await receive_emails() == []


async def test_expired_invite_code_is_replaced(
    factory, community, roster, invite_entries, receive_emails
):
    await roster.create_entry(email="ana@example.org")
    await factory.update_row(Community, community.id, invite_expires_at=get_current_time())

    await invite_entries()

    [email] = await receive_emails()
    assert community.invite_code not in email.body
