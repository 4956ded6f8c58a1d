from uuid import UUID

import pytest

ONE_CLICK_FORM = {"List-Unsubscribe": "One-Click"}


@pytest.fixture
async def unsubscribe_url(announcement, send_emails):
    [email] = await send_emails()
    return email.unsubscribe_url


async def test_one_click_request_turns_off_email_alerts(client, factory, member, unsubscribe_url):
    response = await client.post(unsubscribe_url, data=ONE_CLICK_FORM)

    assert "E-mail alerts are off" in response.text
    assert await factory.get_json("/me/email-alerts", member) == {"isEnabled": False}


async def test_fetching_the_link_changes_nothing(client, factory, member, unsubscribe_url):
    response = await client.get(unsubscribe_url)

    assert "Stop e-mail alerts?" in response.text
    assert await factory.get_json("/me/email-alerts", member) == {"isEnabled": True}


async def test_link_does_not_work_for_another_user(client, organizer, member, unsubscribe_url):
    url = unsubscribe_url.replace(UUID(member.id).hex, UUID(organizer.id).hex)

    response = await client.post(url, data=ONE_CLICK_FORM)

    assert response.status_code == 404


async def test_link_of_an_erased_user_confirms_that_alerts_are_off(
    client, factory, run_job, member, unsubscribe_url
):
    await factory.send_request("POST", "/me/deletion-request", member, json={})
    await run_job("erase_users")

    response = await client.post(unsubscribe_url, data=ONE_CLICK_FORM)

    assert "E-mail alerts are off" in response.text


async def test_page_is_in_the_language_of_the_email(client, factory, community, send_emails):
    await factory.create_member(community, locale="ar")
    await factory.create_announcement(community)
    [email] = await send_emails()

    response = await client.get(email.unsubscribe_url, headers={"Accept-Language": "en"})

    assert response.headers["content-language"] == "ar"


async def test_setting_is_in_the_personal_export(client, factory, member, unsubscribe_url):
    await client.post(unsubscribe_url, data=ONE_CLICK_FORM)

    export = await factory.get_json("/me/export", member)

    assert export["emailAlertsEnabled"] is False
