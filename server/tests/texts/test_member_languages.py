async def test_current_members_are_counted_by_language(
    factory, community, spanish_reader, spanish_organizer
):
    await factory.remove_member(community, await factory.create_member(community, locale="ru"))

    usages = await factory.get_json(f"/communities/{community.id}/languages", spanish_organizer)

    assert usages == [{"language": "es", "memberCount": 2}, {"language": "en", "memberCount": 1}]


async def test_member_is_counted_in_their_new_language(factory, community, organizer):
    await factory.send_request("PATCH", "/me", organizer, json={"locale": "fr"})

    usages = await factory.get_json(f"/communities/{community.id}/languages", organizer)

    assert usages == [{"language": "fr", "memberCount": 1}]
