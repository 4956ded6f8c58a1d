import asyncio

import pytest


@pytest.fixture
async def task(update_event, event):
    return (await update_event(event, tasks=[{"title": "Snacks"}])).json()["tasks"][0]


@pytest.fixture
async def volunteer(sign_up, event, task, member):
    await sign_up(event, task, member)
    return member


@pytest.fixture
def count_volunteers(get_event, event):
    async def get_volunteer_counts():
        return [len(task["volunteers"]) for task in (await get_event(event))["tasks"]]

    return get_volunteer_counts


async def test_last_slot_goes_to_exactly_one_member(factory, sign_up, event, task, community):
    members = await factory.create_members(community, 5)

    responses = await asyncio.gather(*(sign_up(event, task, account) for account in members))

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409, 409]


async def test_repeated_signup_succeeds(sign_up, event, task, volunteer):
    assert (await sign_up(event, task, volunteer)).status_code == 204


async def test_removal_frees_the_slot(factory, count_volunteers, community, volunteer):
    await factory.remove_member(community, volunteer)

    assert await count_volunteers() == [0]


async def test_not_going_frees_the_slot(factory, count_volunteers, event, volunteer):
    await factory.set_rsvp(event, volunteer, "no")

    assert await count_volunteers() == [0]


@pytest.mark.usefixtures("volunteer")
async def test_edit_without_tasks_keeps_them(update_event, count_volunteers, event):
    await update_event(event, title="Match")

    assert await count_volunteers() == [1]


async def test_reminder_names_only_the_members_own_task(
    clock, factory, run_job, event, volunteer, organizer
):
    await factory.set_rsvp(event, organizer)
    clock.set_time("2099-03-09T18:00Z")

    await run_job("send_event_reminders")

    accounts = [
        await factory.create_session(user.id, user.email) for user in (volunteer, organizer)
    ]
    reminders = [(await factory.list_items("/notifications", account))[0] for account in accounts]
    assert [reminder["taskTitles"] for reminder in reminders] == [["Snacks"], []]


@pytest.mark.usefixtures("volunteer")
async def test_attendee_csv_lists_answers_and_tasks_as_text(
    client, factory, event, community, organizer
):
    await factory.set_rsvp(event, await factory.create_member(community, name="=1+1"))

    response = await client.get(f"/events/{event['id']}/attendees.csv", auth=organizer)

    assert response.content.decode("utf-8-sig").splitlines() == [
        '"Name","Answer","Guests","Tasks"',
        '"\'=1+1","Going",0,""',
        '"María Ortiz","",0,"Snacks"',
    ]


async def test_attendee_csv_has_its_header_in_the_language_of_the_request(client, event, organizer):
    path = f"/events/{event['id']}/attendees.csv"

    response = await client.get(path, headers={"Accept-Language": "es"}, auth=organizer)

    assert response.content.decode("utf-8-sig").startswith('"Nombre",')
