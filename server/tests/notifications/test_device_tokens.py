import pytest


async def test_new_token_replaces_the_earlier_token_of_the_session(
    member, reply, register_device, dispatch_pushes
):
    await register_device(member, "rotated")

    assert await dispatch_pushes() == ["rotated"]


async def test_token_registered_twice_receives_one_push(
    member, reply, register_device, dispatch_pushes
):
    await register_device(member, "phone")

    assert await dispatch_pushes() == ["phone"]


async def test_token_moved_to_another_user_receives_only_the_pushes_of_that_user(
    factory, adapters, reply, register_device, dispatch_pushes
):
    other_community = await factory.create_community()
    next_user = await factory.create_member(other_community)
    await factory.create_event(other_community)

    await register_device(next_user, "phone")
    await dispatch_pushes()

    assert [push.payload.message for push in adapters.push_sender.pushes] == ["New event"]


@pytest.mark.parametrize("path", ["/auth/sign-out", "/me/deletion-request"])
async def test_revoked_session_receives_no_push(factory, member, reply, dispatch_pushes, path):
    await factory.send_request("POST", path, member, json={})

    assert await dispatch_pushes() == []


@pytest.mark.parametrize(
    "fields", [{"token": ""}, {"token": "a b"}, {"token": "a" * 1001}, {"platform": "web"}]
)
async def test_invalid_registration_is_rejected(client, member, fields):
    body = {"token": "phone", "platform": "ios"} | fields

    response = await client.put("/me/device-token", json=body, auth=member)

    assert response.status_code == 422
