import asyncio

import pytest


async def test_each_target_type_can_be_reported(moderation, community, create_target, member):
    target = await create_target(community)

    response = await moderation.send_report(member, target)

    assert (response.status_code, response.json()["status"]) == (201, "open")
    (item,) = await moderation.list_items("reports")
    assert (item["targetType"], item["targetId"]) == target


async def test_own_content_cannot_be_reported(moderation, community, create_target, organizer):
    response = await moderation.send_report(organizer, await create_target(community))

    assert (response.status_code, response.json()["code"]) == (409, "own_content")


async def test_target_of_another_community_cannot_be_reported(
    moderation, factory, create_target, member
):
    other_community = await factory.create_community()
    await factory.add_member(other_community, member)

    response = await moderation.send_report(member, await create_target(other_community))

    assert response.status_code == 404


async def test_deleted_post_cannot_be_reported(client, moderation, post_target, member, reader):
    await client.delete(f"/posts/{post_target[1]}", auth=member)

    response = await moderation.send_report(reader, post_target)

    assert response.status_code == 404


@pytest.mark.parametrize("fields", [{"reason": "boring"}, {"note": "x" * 501}])
async def test_invalid_report_is_rejected(moderation, post_target, reader, fields):
    response = await moderation.send_report(reader, post_target, **fields)

    assert response.status_code == 422


async def test_concurrent_reports_of_one_member_count_once(moderation, post_target, reader):
    responses = await asyncio.gather(
        *(moderation.send_report(reader, post_target) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_member_cannot_report_again_after_a_dismissal(
    moderation, post_target, reader, moderator
):
    await moderation.send_report(reader, post_target)
    await moderation.create_action(moderator, "dismiss", post_target)

    response = await moderation.send_report(reader, post_target)

    assert (response.status_code, response.json()["code"]) == (409, "already_reported")


async def test_targets_of_two_types_with_one_id_are_reported_separately(
    moderation, factory, thread_id, member, reader
):
    await factory.create_post(thread_id, member, id=member.id)
    await moderation.send_report(reader, ("user", member.id))

    response = await moderation.send_report(reader, ("post", member.id))

    assert response.status_code == 201


@pytest.mark.parametrize(("report_count", "expected_status"), [(2, "visible"), (3, "hidden")])
async def test_third_report_hides_the_post(
    moderation, post_target, get_post, report_count, expected_status
):
    await moderation.create_reports(post_target, report_count)

    assert (await get_post())["status"] == expected_status


@pytest.mark.parametrize("report_count", [3, 5])
async def test_concurrent_reports_hide_the_post_with_one_system_action(
    moderation, factory, community, post_target, get_post, report_count
):
    reporters = await factory.create_members(community, report_count)

    await asyncio.gather(*(moderation.send_report(account, post_target) for account in reporters))

    assert (await get_post())["status"] == "hidden"
    (action,) = await moderation.list_history()
    assert (action["action"], action["isAutomatic"], action["moderator"]) == ("hide", True, None)


async def test_no_response_names_a_reporter(
    client, moderation, community, post_target, organizer, member
):
    reporters = await moderation.create_reports(post_target, 3)
    await moderation.send_appeal(member, (await moderation.list_history())[0]["id"])

    responses = [
        await client.get(f"/communities/{community.id}/reports", auth=organizer),
        await client.get(f"/communities/{community.id}/appeals", auth=organizer),
        await client.get(f"/communities/{community.id}/moderation-actions", auth=organizer),
        await client.get("/notifications", auth=organizer),
        await client.get("/notifications", auth=member),
        await client.get("/me/moderation-actions", auth=member),
    ]

    for response in responses:
        assert response.json()["items"] != []
        assert "Member " not in response.text
        assert not any(reporter.id in response.text for reporter in reporters)
