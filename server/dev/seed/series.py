"""A weekly series whose first occurrence is full, with guests, a waitlist and sign-ups."""

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.events.rsvps import join_waitlist
from convoca.events.schemas import EventCreate, PartyRequest, TaskRequest
from convoca.events.series_schemas import Recurrence
from convoca.events.service import create_event
from convoca.events.tasks import create_signup
from convoca.images.covers import CoverRequest
from convoca.models.covers import CoverScene
from convoca.models.events import Frequency
from dev.seed.clock import backdate_clock, get_local_date, get_local_time
from dev.seed.communities import ELM_STREET
from dev.seed.ids import derive_id

TITLE = "Garden work day"
TASKS = [
    TaskRequest(title="Bring lunch", slot_count=2),
    TaskRequest(title="Open the shed", slot_count=1),
]
# One entry per member. The last two parties exceed the capacity.
GUEST_COUNTS = [0, 2, 0, 1, 0, 0, 0, 0, 0, 1, 0]


async def seed_series(session: AsyncSession) -> None:
    request = EventCreate(
        id=derive_id(TITLE),
        title=TITLE,
        location="Garden behind Building B",
        description="Children are welcome. Bring gloves if you have them.",
        starts_at=get_local_time(8, 10),
        ends_at=get_local_time(8, 13),
        capacity=12,
        max_guests_per_member=2,
        tasks=TASKS,
        cover=CoverRequest(scene=CoverScene.GARDEN),
        recurrence=Recurrence(
            frequency=Frequency.WEEKLY, until=get_local_date(57), time_zone="UTC"
        ),
    )
    members = ELM_STREET.sample_members(len(GUEST_COUNTS), seed=TITLE, with_test_logins=False)
    with backdate_clock(days=9):
        await create_event(
            session, actor=ELM_STREET.organizer, community_id=ELM_STREET.id, request=request
        )
        for actor, guest_count in zip(members, GUEST_COUNTS, strict=True):
            party = PartyRequest(guest_count=guest_count)
            await join_waitlist(session, actor=actor, event_id=request.id, request=party)
        for actor, task in zip(members, TASKS, strict=False):
            await create_signup(session, actor=actor, event_id=request.id, task_id=task.id)
