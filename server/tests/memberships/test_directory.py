import pytest


@pytest.fixture
def list_members(factory):
    async def list_members_by_name(community, viewer, **params):
        items = await factory.list_items(f"/communities/{community.id}/members", viewer, **params)
        return {item["displayName"]: item for item in items}

    return list_members_by_name


async def test_directory_lists_members_by_name_with_their_roles(
    community, member, moderator, list_members
):
    members = await list_members(community, member)

    assert [(name, item["roles"]) for name, item in members.items()] == [
        ("Dana Reyes", ["member", "moderator", "organizer"]),
        ("Luc Martin", ["member", "moderator"]),
        ("María Ortiz", ["member"]),
    ]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("María Ortiz", "MARIA"),
        ("Maria Ortiz", "maría"),
        ("María Ortiz", " ortiz   mar "),
        ("Chloé Lebœuf", "leboeuf"),
        ("Seán O’Brien", "o'brien"),
        ("Sa‘id Amin", "sa'id"),
        ("Elif Yılmaz", "yilmaz"),
        ("Đặng Lan", "dang"),
        ("Пётр Иванов", "ПЕТР"),
        ("مُحَمَّد", "محمد"),
        ("محمد", "مُحَمَّد"),
        ("أحمد", "احمد"),
        ("فاطمة", "فاطمه"),
        ("محـــمود", "محمود"),
        ("100% Tenant", "%"),
        ("flat_12", "_"),
        ("A\\B Flat", "\\"),
        ("A/B Flat", "/"),
    ],
)
async def test_query_finds_only_the_matching_name(factory, community, list_members, name, query):
    account = await factory.create_member(community, name=name)

    assert list(await list_members(community, account, query=query)) == [name]


async def test_query_does_not_match_email_addresses(community, organizer, member, list_members):
    assert await list_members(community, organizer, query=member.email) == {}


async def test_renamed_member_is_found_by_the_new_name(client, community, member, list_members):
    await client.patch("/me", json={"displayName": "Zoé Blanc"}, auth=member)

    assert list(await list_members(community, member, query="zoe")) == ["Zoé Blanc"]


async def test_pages_hold_each_namesake_once(factory, community, organizer):
    same_name_members = [
        await factory.create_member(community, name="Dana Reyes") for _ in range(3)
    ]
    path = f"/communities/{community.id}/members"

    first_page = await factory.get_json(path, organizer, limit=2)
    second_page = await factory.get_json(path, organizer, limit=2, cursor=first_page["nextCursor"])

    user_ids = [item["userId"] for item in first_page["items"] + second_page["items"]]
    assert user_ids == sorted(account.id for account in [organizer, *same_name_members])
    assert second_page["nextCursor"] is None


async def test_staff_filter_includes_inherited_roles(
    factory, child, member, moderator, list_members
):
    await factory.add_member(child, member)
    await factory.add_member(child, moderator)

    members = await list_members(child, member, staffOnly=True)

    assert {name: item["role"] for name, item in members.items()} == {
        "Dana Reyes": "organizer",
        "Luc Martin": "moderator",
    }


async def test_former_member_is_not_listed(factory, community, organizer, member, list_members):
    await factory.remove_member(community, member)

    assert list(await list_members(community, organizer)) == ["Dana Reyes"]


async def test_entry_omits_sub_communities_that_the_viewer_cannot_see(
    community, child, grandchild, member, list_members
):
    members = await list_members(community, member)

    assert members["Dana Reyes"]["subCommunityIds"] == [child.id]


async def test_moderator_sees_all_sub_communities_of_an_entry(
    factory, community, child, grandchild, moderator, list_members
):
    await factory.create_member(child)

    members = await list_members(community, moderator)

    assert members["Dana Reyes"]["subCommunityIds"] == [child.id, grandchild.id]


async def test_hidden_entry_is_visible_only_to_its_user_and_to_moderators(
    factory, community, member, moderator, list_members
):
    other_member = await factory.create_member(community)

    await factory.moderate_target(community, "hide", "user", member.id)

    assert "María Ortiz" not in await list_members(community, other_member)
    assert (await list_members(community, member))["María Ortiz"]["isHidden"] is True
    assert (await list_members(community, moderator))["María Ortiz"]["isHidden"] is True


async def test_entry_stays_hidden_after_rejoining(
    factory, community, member, leave_community, accept_invite, list_members
):
    await factory.moderate_target(community, "hide", "user", member.id)
    await leave_community(community, member)

    await accept_invite(community, member)

    assert (await list_members(community, member))["María Ortiz"]["isHidden"] is True
