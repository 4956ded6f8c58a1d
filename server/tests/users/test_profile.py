import pytest


@pytest.fixture
async def account(factory):
    return await factory.create_account("Sam Okafor", locale="en")


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [("  María \n Ortiz ", "María Ortiz"), ("لي", "لي"), ("x" * 40 + " ", "x" * 40)],
)
async def test_display_name_is_saved_on_one_trimmed_line(
    client, factory, account, typed_name, expected_name
):
    await client.patch("/me", json={"displayName": typed_name}, auth=account)

    assert (await factory.get_json("/me", account))["displayName"] == expected_name


@pytest.mark.parametrize("typed_name", ["", " x ", "x" * 41, "Sam\x00", "\u200b\u200f\u200b"])
async def test_invalid_display_name_is_rejected(client, account, typed_name):
    response = await client.patch("/me", json={"displayName": typed_name}, auth=account)

    assert response.status_code == 422
    assert response.json()["detail"].startswith("body.displayName: ")


async def test_locale_change_keeps_the_display_name(client, factory, account):
    await client.patch("/me", json={"locale": "ar"}, auth=account)

    profile = await factory.get_json("/me", account)
    assert (profile["displayName"], profile["locale"]) == ("Sam Okafor", "ar")


async def test_unsupported_locale_is_rejected(client, account):
    response = await client.patch("/me", json={"locale": "de"}, auth=account)

    assert response.status_code == 422


async def test_email_cannot_be_changed(client, account):
    response = await client.patch("/me", json={"email": "other@example.org"}, auth=account)

    assert response.json()["email"] == account.email


async def test_directory_search_uses_the_new_display_name(client, factory, community, member):
    await client.patch("/me", json={"displayName": "Zoë Lambert"}, auth=member)

    members = await factory.list_items(f"/communities/{community.id}/members", member, query="zoe")
    assert [item["displayName"] for item in members] == ["Zoë Lambert"]
