async def test_current_members_are_counted_by_language(
    factory, community, spanish_reader, spanish_organizer
):
    await factory.remove_member(community, await factory.create_member(community, locale="ru"))

    usages = await factory.get_json(f"/communities/{community.id}/languages", spanish_organizer)

    assert usages == [{"language": "es", "memberCount": 2}, {"language": "en", "memberCount": 1}]
