"""Everything that an accepted ballot writes.

It is one prebuilt statement, because each round trip takes a twentieth of the CPU budget per voter.
No parameter has the name of a column, because SQLAlchemy would assign it to that column.
"""

from random import randrange
from uuid import UUID

from sqlalchemy import Integer, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import VIEWER_ID_PARAMETER
from convoca.models.polls import Ballot, BallotCounter, Poll
from convoca.notifications.read_state import build_poll_read_update
from convoca.polls.ballot_storage import AnswerColumns
from convoca.realtime.publisher import NOTIFY
from convoca.realtime.schemas import Envelope, RealtimeEvent, RealtimeEventType

COUNTER_SHARD_COUNT = 8

POLL_ID_PARAMETER = bindparam("target_poll_id", type_=Uuid)
NEW_BALLOT_COUNT_PARAMETER = bindparam("new_ballot_count", type_=Integer)
SAVE_ANSWER = (
    insert(Ballot)
    .values(
        id=func.gen_random_uuid(),
        poll_id=POLL_ID_PARAMETER,
        voter_id=bindparam("claimed_voter_id"),
        caster_id=VIEWER_ID_PARAMETER,
        answer=bindparam("plaintext"),
        encrypted_answer=bindparam("ciphertext"),
        cast_at=bindparam("saved_at"),
        updated_at=bindparam("saved_at"),
    )
    .on_conflict_do_update(
        index_elements=["voter_id"],
        set_={
            name: insert(Ballot).excluded[name]
            for name in ("answer", "encrypted_answer", "updated_at")
        },
    )
)
COUNT_SUBMISSION = (
    insert(BallotCounter)
    .values(
        poll_id=POLL_ID_PARAMETER,
        shard_index=bindparam("random_shard_index"),
        ballot_count=NEW_BALLOT_COUNT_PARAMETER,
        submission_count=1,
    )
    .on_conflict_do_update(
        index_elements=["poll_id", "shard_index"],
        set_={
            "ballot_count": BallotCounter.ballot_count + NEW_BALLOT_COUNT_PARAMETER,
            "submission_count": BallotCounter.submission_count + 1,
        },
    )
    .execution_options(dml_strategy="raw")
)
READ_ALERTS = (
    build_poll_read_update(VIEWER_ID_PARAMETER, POLL_ID_PARAMETER)
    .where(NEW_BALLOT_COUNT_PARAMETER > 0)
    .cte()
)
WRITE_BALLOT = select(
    select(func.count()).select_from(READ_ALERTS).label("read_alert_count"),
    *NOTIFY.selected_columns,
).add_cte(SAVE_ANSWER.cte(), COUNT_SUBMISSION.cte())


def build_counter_parameters(poll_id: UUID, new_ballot_count: int) -> dict[str, object]:
    return {
        "target_poll_id": poll_id,
        "random_shard_index": randrange(COUNTER_SHARD_COUNT),
        "new_ballot_count": new_ballot_count,
    }


async def count_submission(session: AsyncSession, poll_id: UUID, *, new_ballot_count: int) -> None:
    await session.execute(COUNT_SUBMISSION, build_counter_parameters(poll_id, new_ballot_count))


def build_envelopes(caster: Actor, poll: Poll, *, is_first_ballot: bool) -> list[Envelope]:
    def build_event(event_type: RealtimeEventType) -> RealtimeEvent:
        return RealtimeEvent(type=event_type, community_id=poll.community_id, ref_id=poll.id)

    envelopes = []
    # This envelope names the voter at the time of the ballot.
    if not poll.anonymous:
        event = build_event(RealtimeEventType.BALLOT_CHANGED)
        envelopes.append(
            Envelope(event=event, user_id=caster.id, excluded_session_id=caster.session_id)
        )
    # Without live results, an event for a changed ballot would reveal only the time of the change.
    if is_first_ballot or poll.live_results:
        envelopes.append(Envelope(event=build_event(RealtimeEventType.POLL_UPDATED)))
    return envelopes


async def write_ballot(
    session: AsyncSession,
    caster: Actor,
    poll: Poll,
    columns: AnswerColumns,
    *,
    voter_id: UUID,
    is_first_ballot: bool,
) -> int:
    """Return the number of the caster's alerts about `poll` that were marked as read."""
    envelopes = build_envelopes(caster, poll, is_first_ballot=is_first_ballot)
    parameters = build_counter_parameters(poll.id, int(is_first_ballot)) | {
        "viewer_id": caster.id,
        "claimed_voter_id": voter_id,
        "plaintext": columns.answer,
        "ciphertext": columns.encrypted_answer,
        "saved_at": columns.saved_at,
        "payloads": [envelope.model_dump_json() for envelope in envelopes],
    }
    return await session.scalar(WRITE_BALLOT, parameters) or 0
