async def test_removed_member_gets_no_notification_of_a_reply(
    factory, community, organizer, member
):
    thread = await factory.create_thread(community, member)
    await factory.remove_member(community, member)

    await factory.create_post(thread["id"], organizer)

    assert await factory.list_notification_kinds(member) == []


async def test_removed_member_gets_no_push_for_a_reply(
    factory, adapters, send_deliveries, community, organizer, member
):
    device = {"token": "phone", "platform": "ios"}
    await factory.send_request("PUT", "/me/device-token", member, json=device)
    thread = await factory.create_thread(community, member)
    await factory.remove_member(community, member)

    await factory.create_post(thread["id"], organizer)
    await send_deliveries()

    assert adapters.push_sender.pushes == []


async def test_removed_member_cannot_download_a_file(client, factory, community, member):
    file = await factory.upload_file(community)
    await factory.remove_member(community, member)

    response = await client.get(f"/files/{file['id']}", auth=member)

    assert response.status_code == 404
