import pytest


async def test_default_email_holds_a_generic_line_and_a_link(announcement, member, send_emails):
    [email] = await send_emails()

    assert (email.recipient, email.subject) == (member.email, "Convoca: New announcement")
    assert email.body.splitlines() == [
        "New announcement",
        f"https://convoca.example/links/announcement/{announcement['id']}",
        "",
        "----",
        "",
        "You get this e-mail because Convoca can't send alerts to your phone.",
        "To stop these e-mails, turn them off in Settings or open this link:",
        email.unsubscribe_url,
    ]


@pytest.fixture
async def text_included(factory, community, organizer, member):
    body = {"emailIncludesText": True}
    await factory.send_request("PATCH", f"/communities/{community.id}", organizer, json=body)


async def test_organizers_can_include_the_text(text_included, announcement, send_emails):
    [email] = await send_emails()

    assert email.body.startswith(
        "Elm St Tenants\nNew announcement\n\nWater off Tuesday\n\nFill some bottles.\n\nhttps://"
    )


async def test_sub_community_does_not_inherit_the_inclusion_of_text(
    text_included, factory, community, member, send_emails
):
    committee = await factory.create_sub_community(community)
    await factory.add_member(committee, member)
    await factory.create_announcement(committee)

    [email] = await send_emails()

    assert "Water off Tuesday" not in email.body


async def test_email_is_in_the_language_of_its_recipient(
    factory, community, send_and_list_subjects
):
    await factory.create_member(community, locale="ru")
    await factory.create_announcement(community)

    assert await send_and_list_subjects() == ["Convoca: Новое объявление"]


async def test_event_that_is_changed_and_then_cancelled_is_listed_once(
    text_included, factory, community, organizer, member, send_and_list_subjects
):
    event = await factory.create_event(community)
    await factory.set_rsvp(event, member)
    path = f"/events/{event['id']}"
    fields = {name: event[name] for name in ("title", "startsAt", "endsAt")}
    await factory.send_request("PUT", path, organizer, json={**fields, "location": "Hall 2"})
    await factory.send_request("POST", f"{path}/cancel", organizer)

    assert await send_and_list_subjects() == ["Convoca: An event was cancelled"]


async def test_included_text_is_the_plain_translation(
    text_included, factory, community, send_emails
):
    reader = await factory.create_member(community, locale="es")
    translation = {"title": "Corte de agua", "body": "**Lean** [el aviso](https://example.org)"}
    await factory.create_announcement(community, translations={"es": translation})

    [body] = [email.body for email in await send_emails() if email.recipient == reader.email]

    assert "Corte de agua\n\nLean el aviso (https://example.org)" in body
