import pytest


@pytest.fixture
def get_reason(factory, member):
    async def get_latest_reason():
        return (await factory.list_items("/me/moderation-actions", member))[0]["reason"]

    return get_latest_reason


async def test_author_reads_the_reason_that_the_moderator_chose(
    moderation, post_target, moderator, get_reason
):
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, "hide", post_target, reason="private_info")

    assert await get_reason() == "private_info"


async def test_reason_defaults_to_that_of_the_report(
    moderation, post_target, moderator, get_reason
):
    await moderation.create_reports(post_target, 1)

    await moderation.create_action(moderator, "hide", post_target)

    assert await get_reason() == "spam"


async def test_automatic_hide_has_the_most_reported_reason(
    moderation, post_target, reader, get_reason
):
    await moderation.create_reports(post_target, 2)

    await moderation.send_report(reader, post_target, reason="abuse")

    assert await get_reason() == "spam"
