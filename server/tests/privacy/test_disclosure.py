async def list_paths_containing(client, viewer, paths, text):
    responses = {path: (await client.get(path, auth=viewer)).raise_for_status() for path in paths}
    return [path for path, response in responses.items() if text in response.text]


async def test_email_address_reaches_no_other_member(client, organizer, activity):
    paths = await list_paths_containing(client, organizer, activity.paths, activity.account.email)

    assert paths == []


async def test_applicants_email_address_does_not_reach_the_organizer(factory):
    community = await factory.create_community(requiresApproval=True)
    applicant = await factory.create_member(community)

    (item,) = await factory.list_items(
        f"/communities/{community.id}/join-requests", community.organizer
    )

    assert item["user"] == {"id": applicant.id, "displayName": "Sam Okafor"}


async def test_only_sign_in_the_own_profile_and_the_roster_have_an_email_field(app):
    schemas = app.openapi()["components"]["schemas"]

    schema_names = {
        name
        for name, schema in schemas.items()
        for field in schema.get("properties", {})
        if "email" in field.lower() and field != "emailIncludesText"
    }

    assert schema_names == {
        "CodeRequest",
        "CodeVerification",
        "Profile",
        # The address that an organizer entered, never that of an account.
        "ImportEntry",
        "OwnRosterEntry",
        "RosterEntryCreate",
        "RosterEntryResponse",
        "RosterEntryUpdate",
    }


async def test_name_leaves_every_response_before_the_erasure_job_runs(
    client, organizer, activity, request_deletion
):
    paths_before = await list_paths_containing(client, organizer, activity.paths, "Zuleika")

    await request_deletion(activity.account)

    assert paths_before != []
    assert await list_paths_containing(client, organizer, activity.paths, "Zuleika") == []
