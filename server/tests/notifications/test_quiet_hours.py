import pytest

NIGHT = {"quietStart": "22:00:00", "quietEnd": "07:00:00", "timeZone": "America/New_York"}
# Android reports this legacy alias of Asia/Kolkata.
AFTERNOON = {"quietStart": "13:00", "quietEnd": "15:00", "timeZone": "Asia/Calcutta"}


async def set_window(factory, account, window):
    await factory.send_request("PUT", "/me/quiet-hours", account, json={"window": window})


@pytest.fixture
def queue_push_at(factory, community, clock):
    async def publish_announcement(timestamp):
        clock.set_time(timestamp)
        await factory.create_announcement(community)

    return publish_announcement


@pytest.mark.parametrize(
    ("window", "timestamp", "expected_tokens"),
    [
        (NIGHT, "2027-01-15T02:59Z", ["phone"]),
        (NIGHT, "2027-01-15T03:00Z", []),
        (NIGHT, "2027-01-15T03:30Z", []),
        (NIGHT, "2027-01-15T11:59Z", []),
        (NIGHT, "2027-01-15T12:00Z", ["phone"]),
        (NIGHT, "2026-07-15T10:59Z", []),
        (NIGHT, "2026-07-15T11:00Z", ["phone"]),
        (AFTERNOON, "2027-01-15T07:29Z", ["phone"]),
        (AFTERNOON, "2027-01-15T07:30Z", []),
        (AFTERNOON, "2027-01-15T09:30Z", ["phone"]),
    ],
)
async def test_quiet_hours_withhold_the_push_but_not_the_notification(
    factory, member, queue_push_at, dispatch_pushes, window, timestamp, expected_tokens
):
    await set_window(factory, member, window)

    await queue_push_at(timestamp)

    assert await dispatch_pushes() == expected_tokens
    assert await factory.list_notification_kinds(member) == ["announcement_published"]


async def test_withheld_push_is_not_sent_after_the_quiet_hours(
    factory, member, queue_push_at, clock, dispatch_pushes
):
    await set_window(factory, member, NIGHT)
    await queue_push_at("2027-01-15T11:59Z")
    await dispatch_pushes()

    clock.set_time("2027-01-15T15:00Z")

    assert await dispatch_pushes() == []


@pytest.mark.parametrize("window", [NIGHT, None])
async def test_window_can_be_replaced_or_cleared(factory, member, window):
    await set_window(factory, member, AFTERNOON)

    await set_window(factory, member, window)

    assert await factory.get_json("/me/quiet-hours", member) == {"window": window}


@pytest.mark.parametrize(
    "fields",
    [
        {"timeZone": "America"},
        {"timeZone": "../UTC"},
        {"quietEnd": "22:00"},
        {"quietEnd": "07:00+02:00"},
        {"quietStart": "25:00"},
    ],
)
async def test_invalid_window_is_rejected(client, member, fields):
    response = await client.put("/me/quiet-hours", json={"window": NIGHT | fields}, auth=member)

    assert response.status_code == 422
