async def test_only_the_creator_gets_the_checklist(factory, community, organizer):
    other_organizer = await factory.create_member(community, role="organizer")
    path = f"/communities/{community.id}"

    assert (await factory.get_json(path, organizer))["hasChecklist"] is True
    assert (await factory.get_json(path, other_organizer))["hasChecklist"] is False


async def test_checklist_reports_the_completed_steps(factory, community, organizer):
    await factory.create_announcement(community)

    assert await factory.get_json(f"/communities/{community.id}/checklist", organizer) == {
        "hasCover": False,
        "hasMembers": False,
        "hasAnnouncement": True,
        "hasPoll": False,
    }


async def test_dismissed_checklist_does_not_return(factory, community, organizer):
    path = f"/communities/{community.id}"

    await factory.send_request("DELETE", f"{path}/checklist", organizer)

    assert (await factory.get_json(path, organizer))["hasChecklist"] is False
