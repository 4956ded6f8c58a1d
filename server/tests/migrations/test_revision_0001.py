from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select, text

from convoca.core.database import create_engine
from convoca.core.settings import DatabaseSettings
from convoca.models.moderation import Appeal, ModerationAction, Report
from dev.database import build_database_url, create_migrated_database, drop_database, upgrade_schema

REPORT_AT_REVISION_0001 = {
    "id": UUID(int=1),
    "community_id": UUID(int=2),
    "target_type": "post",
    "target_id": UUID(int=3),
    "affected_user_id": UUID(int=4),
    "reporter_id": UUID(int=5),
    "reason": "private_info",
    "note": "A phone number",
    "status": "open",
    "created_at": datetime(2027, 1, 4, 18, 30, tzinfo=UTC),
}
INSERTS_AT_REVISION_0001 = [
    """
    INSERT INTO users (id, locale, created_at)
    VALUES (:affected_user_id, 'en', now()), (:reporter_id, 'es', now())
    """,
    """
    INSERT INTO communities (
        id, root_id, name, description, language, member_count, members_can_upload,
        calendar_feed_enabled, requires_approval, is_open, created_at
    )
    VALUES (:community_id, :community_id, 'Elm St', '', 'en', 2, false, false, false, false, now())
    """,
    """
    INSERT INTO reports (
        id, community_id, target_type, target_id, affected_user_id, reporter_id, reason, note,
        status, created_at
    )
    VALUES (
        :id, :community_id, :target_type, :target_id, :affected_user_id, :reporter_id, :reason,
        :note, :status, :created_at
    )
    """,
    """
    INSERT INTO moderation_actions (
        id, community_id, action, target_type, target_id, is_automatic, is_own_case, created_at
    )
    VALUES
        (gen_random_uuid(), :community_id, 'hide', 'post', :target_id, true, false, '2027-01-05'),
        (gen_random_uuid(), :community_id, 'hide', 'post', :target_id, false, false, '2027-01-06')
    """,
    """
    INSERT INTO appeals (id, action_id, user_id, text, status, created_at)
    SELECT gen_random_uuid(), id, :affected_user_id, 'It is my own number.', 'pending', now()
    FROM moderation_actions WHERE is_automatic
    """,
]


@pytest.fixture
async def engine_at_revision_0001():
    database_url = build_database_url(f"convoca_test_{uuid4().hex[:8]}")
    await create_migrated_database(database_url, revision="0001")
    engine = create_engine(DatabaseSettings(database_url=database_url))
    async with engine.begin() as connection:
        for statement in INSERTS_AT_REVISION_0001:
            await connection.execute(text(statement), REPORT_AT_REVISION_0001)
    yield engine
    await engine.dispose()
    await drop_database(database_url)


async def test_report_stored_at_revision_0001_keeps_its_values(engine_at_revision_0001):
    async with engine_at_revision_0001.begin() as connection:
        await connection.run_sync(upgrade_schema, "head")
        report = (await connection.execute(select(Report))).mappings().one()

    assert report == {
        **REPORT_AT_REVISION_0001,
        "reported_title": None,
        "reported_body": None,
        "reported_images": None,
    }


async def list_upgraded_hides(engine):
    async with engine.begin() as connection:
        await connection.run_sync(upgrade_schema, "head")
        result = await connection.execute(
            select(ModerationAction.is_superseded, Appeal.text)
            .outerjoin(ModerationAction.appeal)
            .order_by(ModerationAction.created_at)
        )
    return result.all()


async def test_confirmed_hide_takes_over_the_pending_appeal(engine_at_revision_0001):
    hides = await list_upgraded_hides(engine_at_revision_0001)

    assert hides == [(True, None), (False, "It is my own number.")]


async def test_upheld_automatic_hide_stays_in_force(engine_at_revision_0001):
    async with engine_at_revision_0001.begin() as connection:
        await connection.execute(text("UPDATE appeals SET status = 'upheld'"))

    hides = await list_upgraded_hides(engine_at_revision_0001)

    assert hides == [(False, "It is my own number."), (True, None)]


async def test_two_appeals_of_one_target_keep_both_texts(engine_at_revision_0001):
    second_appeal = """
        INSERT INTO appeals (id, action_id, user_id, text, status, created_at)
        SELECT gen_random_uuid(), id, :affected_user_id, 'Please look again.', 'pending', now()
        FROM moderation_actions WHERE NOT is_automatic
    """
    async with engine_at_revision_0001.begin() as connection:
        await connection.execute(text(second_appeal), REPORT_AT_REVISION_0001)

    hides = await list_upgraded_hides(engine_at_revision_0001)

    assert hides == [(True, None), (False, "Please look again.\nIt is my own number.")]
