import pytest

# Tom has one seeded mute of 7 days. This adds two shorter ones, each with a pending appeal.
ADD_APPEALED_MUTES = """
    UPDATE moderation_actions SET until = now() + interval '7 days' WHERE action = 'mute';
    WITH mutes AS (
        INSERT INTO moderation_actions (
            id, community_id, action, target_type, target_id, affected_user_id,
            is_automatic, is_own_case, is_superseded, until, created_at
        )
        SELECT gen_random_uuid(), community_id, action, target_type, target_id, affected_user_id,
            false, false, false, now() + interval '1 day', created_at + interval '1 minute'
        FROM moderation_actions, generate_series(1, 2)
        WHERE action = 'mute'
        RETURNING id, affected_user_id
    )
    INSERT INTO appeals (id, action_id, user_id, text, status, created_at)
    SELECT gen_random_uuid(), id, affected_user_id, 'Please.', 'pending', now() FROM mutes
"""


@pytest.fixture
async def upgraded_actions(released_database):
    await released_database.connection.execute(ADD_APPEALED_MUTES)
    await released_database.upgrade_schema()
    tom = await released_database.sign_in("tom@example.org")
    return await released_database.factory.list_items("/me/moderation-actions", tom)


async def test_longest_mute_remains_with_the_appeals_of_the_others(upgraded_actions):
    mutes = [action for action in upgraded_actions if action["action"] == "mute"]

    states = [(mute["isSuperseded"], mute["appeal"] and mute["appeal"]["text"]) for mute in mutes]

    assert states == [(True, None), (True, None), (False, "Please.\nPlease.")]


async def test_hides_receive_the_reason_of_their_reports(upgraded_actions):
    reasons = [action["reason"] for action in upgraded_actions if action["action"] == "hide"]

    assert reasons[0] == "private_info"
