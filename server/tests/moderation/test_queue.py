import pytest


async def test_reports_of_one_target_form_one_item(moderation, post_target, reader, moderator):
    await moderation.send_report(reader, post_target, reason="private_info", note="A phone number")
    await moderation.send_report(moderator, post_target, reason="abuse")

    (item,) = await moderation.list_items("reports", moderator)

    assert item["reporterCount"] == 2
    assert (item["reasons"], item["notes"]) == (["abuse", "private_info"], ["A phone number"])


async def test_item_shows_the_hidden_content(moderation, post_target, moderator):
    await moderation.create_reports(post_target, 3)

    (item,) = await moderation.list_items("reports", moderator)

    target = item["target"]
    assert (target["title"], target["body"]) == ("Rent reduction", "Their number is 555-0142.")
    assert (target["author"]["displayName"], target["isHidden"]) == ("María Ortiz", True)


async def test_item_of_a_deleted_post_keeps_its_author(client, moderation, post_target, member):
    await moderation.create_reports(post_target, 1)

    await client.delete(f"/posts/{post_target[1]}", auth=member)

    (item,) = await moderation.list_items("reports")
    assert (item["target"], item["affectedUser"]["id"]) == (None, member.id)


async def test_items_are_paged_newest_first(moderation, factory, community, member, moderator):
    for title in "ABC":
        thread = await factory.create_thread(community, title=title)
        await moderation.send_report(member, ("post", thread["id"]))
    path = f"/communities/{community.id}/reports"

    first = await factory.get_json(path, moderator, limit=2)
    second = await factory.get_json(path, moderator, limit=2, cursor=first["nextCursor"])

    assert [item["target"]["title"] for item in first["items"] + second["items"]] == ["C", "B", "A"]


async def test_queue_includes_sub_communities_that_the_moderator_has_not_joined(
    moderation, factory, building, member, moderator
):
    thread = await factory.create_thread(building)
    await factory.create_report(building, member, "post", thread["id"])

    (item,) = await moderation.list_items("reports", moderator)

    assert item["communityId"] == building.id


async def test_queue_of_a_sub_community_omits_the_reports_of_its_parent(
    moderation, factory, building, post_target
):
    building_moderator = await factory.create_member(building, role="moderator")
    await moderation.create_reports(post_target, 1)

    items = await factory.list_items(f"/communities/{building.id}/reports", building_moderator)

    assert items == []


async def test_counts_cover_reported_targets_and_pending_appeals(
    moderation, factory, community, post_target, member, reader, moderator
):
    await moderation.send_appeal(member, await moderation.create_automatic_hide(post_target))
    await moderation.send_report(reader, ("user", member.id))

    counts = await factory.get_json(f"/communities/{community.id}/moderation-counts", moderator)

    assert counts == {"reportCount": 2, "appealCount": 1}


async def test_targets_of_two_types_with_one_id_are_counted_separately(
    moderation, factory, community, member, reader, moderator
):
    await factory.create_thread(community, member, id=member.id)
    await moderation.send_report(reader, ("post", member.id))
    await moderation.send_report(reader, ("user", member.id))

    counts = await factory.get_json(f"/communities/{community.id}/moderation-counts", moderator)

    assert counts["reportCount"] == 2


async def test_history_lists_actions_newest_first_with_their_moderators(
    moderation, post_target, organizer, moderator
):
    action_id = await moderation.create_action(moderator, "hide", post_target)
    await moderation.send_reversal(organizer, action_id)

    history = await moderation.list_history()

    assert [(action["action"], action["moderator"]["displayName"]) for action in history] == [
        ("restore", "Dana Reyes"),
        ("hide", "Luc Martin"),
    ]


@pytest.mark.parametrize(("has_joined", "expected_body"), [(False, None), (True, "Strike in May.")])
async def test_history_quotes_a_dismissed_target_only_to_members_of_its_community(
    moderation, factory, building, organizer, member, moderator, has_joined, expected_body
):
    if has_joined:
        await factory.add_member(building, moderator)
    post_id = (await factory.create_thread(building, member))["id"]
    await factory.create_report(building, organizer, "post", post_id)
    await factory.moderate_target(building, "dismiss", "post", post_id)
    await factory.send_request(
        "PATCH", f"/posts/{post_id}", member, json={"body": "Strike in May."}
    )

    (action,) = await moderation.list_history(moderator)

    assert (action["target"] and action["target"]["body"]) == expected_body


async def test_history_quotes_a_hidden_target_to_the_moderator_of_the_parent(
    moderation, factory, building, member, moderator
):
    post_id = (await factory.create_thread(building, member))["id"]
    await factory.moderate_target(building, "hide", "post", post_id)

    (action,) = await moderation.list_history(moderator)

    assert action["target"]["body"] == "What should we ask for?"


async def test_appeal_of_an_expired_mute_quotes_its_target_to_the_moderator_of_the_parent(
    moderation, factory, clock, building, member, moderator
):
    post_id = (await factory.create_thread(building, member))["id"]
    await factory.moderate_target(building, "mute", "post", post_id)
    (mute,) = await moderation.list_history()
    await moderation.send_appeal(member, mute["id"])
    clock.advance_time(days=1)

    (action,) = await moderation.list_items("appeals", moderator)

    assert action["target"]["body"] == "What should we ask for?"


async def test_own_actions_omit_the_moderator(moderation, factory, post_target, member, moderator):
    await moderation.create_action(moderator, "hide", post_target)

    (action,) = await factory.list_items("/me/moderation-actions", member)

    assert (action["action"], action["moderator"]) == ("hide", None)


async def test_own_actions_omit_dismissals_and_other_users(
    moderation, factory, post_target, member, reader, moderator
):
    await moderation.send_report(reader, post_target)
    await moderation.create_action(moderator, "dismiss", post_target)
    await moderation.create_action(moderator, "mute", ("user", reader.id))

    assert await factory.list_items("/me/moderation-actions", member) == []


async def test_own_actions_are_filtered_by_action_id_or_target_id(
    moderation, factory, post_target, member, moderator
):
    await moderation.create_action(moderator, "hide", post_target)
    mute_id = await moderation.create_action(moderator, "mute", ("user", member.id))

    (by_target,) = await factory.list_items("/me/moderation-actions", member, refId=post_target[1])
    (by_action,) = await factory.list_items("/me/moderation-actions", member, refId=mute_id)

    assert (by_target["action"], by_action["action"]) == ("hide", "mute")
