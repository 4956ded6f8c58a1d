import pytest
from sqlalchemy import update

from convoca.core.clock import get_current_time
from convoca.core.pagination import encode_cursor
from convoca.models.announcements import Announcement

NIL_UUID = "00000000-0000-0000-0000-000000000000"


@pytest.fixture
def path(community):
    return f"/communities/{community.id}/announcements"


@pytest.fixture
async def announcements(factory, community):
    return {title: await factory.create_announcement(community, title=title) for title in "ABCD"}


def list_titles(page):
    return [item["title"] for item in page["items"]]


async def test_full_last_page_has_no_cursor(factory, path, organizer, announcements):
    first_page = await factory.get_json(path, organizer, limit=2)

    last_page = await factory.get_json(path, organizer, limit=2, cursor=first_page["nextCursor"])

    assert [list_titles(first_page), list_titles(last_page)] == [["D", "C"], ["B", "A"]]
    assert last_page["nextCursor"] is None


async def test_rows_with_equal_timestamps_appear_once(factory, path, organizer, announcements):
    await factory.execute_statement(update(Announcement).values(published_at=get_current_time()))
    first_page = await factory.get_json(path, organizer, limit=2)

    last_page = await factory.get_json(path, organizer, cursor=first_page["nextCursor"])

    assert sorted(list_titles(first_page) + list_titles(last_page)) == ["A", "B", "C", "D"]


async def test_inserted_row_does_not_shift_the_next_page(
    factory, path, community, organizer, announcements
):
    first_page = await factory.get_json(path, organizer, limit=2)
    await factory.create_announcement(community, title="E")

    last_page = await factory.get_json(path, organizer, cursor=first_page["nextCursor"])

    assert list_titles(last_page) == ["B", "A"]


async def test_cursor_stays_valid_after_its_row_is_deleted(factory, path, organizer, announcements):
    first_page = await factory.get_json(path, organizer, limit=2)
    await factory.send_request("DELETE", f"/announcements/{announcements['C']['id']}", organizer)

    last_page = await factory.get_json(path, organizer, cursor=first_page["nextCursor"])

    assert list_titles(last_page) == ["B", "A"]


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (1, 200), (100, 200), (101, 422)])
async def test_limit_is_between_1_and_100(client, path, organizer, limit, expected_status):
    response = await client.get(path, params={"limit": limit}, auth=organizer)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "cursor",
    [
        pytest.param("курсор", id="not base64"),
        pytest.param(encode_cursor(7), id="not a list"),
        pytest.param(encode_cursor(["2027-03-10T18:00:00Z"]), id="missing value"),
        pytest.param(encode_cursor([None, NIL_UUID]), id="null value"),
        pytest.param(encode_cursor(["2027-03-10T18:00:00", NIL_UUID]), id="no time zone"),
        pytest.param(encode_cursor(["0001-01-01T00:00:00+23:59", NIL_UUID]), id="time overflow"),
    ],
)
async def test_malformed_cursor_is_rejected(client, path, organizer, cursor):
    response = await client.get(path, params={"cursor": cursor}, auth=organizer)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_input", "detail": "query.cursor: malformed"}


async def test_cursor_with_an_integer_overflow_is_rejected(client, factory, community, organizer):
    path = f"/events/{(await factory.create_event(community))['id']}/attendees"
    cursor = encode_cursor([2**31, NIL_UUID])

    response = await client.get(path, params={"cursor": cursor}, auth=organizer)

    assert response.json() == {"code": "invalid_input", "detail": "query.cursor: malformed"}
