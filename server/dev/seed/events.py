from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.events.editing import cancel_event
from convoca.events.rsvps import set_rsvp
from convoca.events.schemas import EventContent, EventCreate, RequestedAnswer, RsvpRequest
from convoca.events.service import create_event
from convoca.images.covers import CoverRequest
from convoca.models.covers import CoverScene
from convoca.models.events import RsvpAnswer
from dev.seed.clock import backdate_clock, get_local_date, get_local_time
from dev.seed.communities import ELM_STREET, OAK_SCHOOL, REPAIRS_TEAM, CommunitySeed
from dev.seed.ids import derive_id
from dev.seed.translations import HEARING_DESCRIPTION, HEARING_TRANSLATIONS


@dataclass(frozen=True)
class EventSeed:
    content: EventContent
    age_days: float
    # The counts exclude the test logins.
    going_count: int
    maybe_count: int = 0
    no_count: int = 0
    are_test_logins_going: bool = False
    community: CommunitySeed = ELM_STREET
    is_cancelled: bool = False


EVENTS = [
    EventSeed(
        EventContent(
            title="General meeting",
            location="Community room, 42 Elm Street",
            description="We'll go over the landlord's reply and plan next steps. Child care and"
            " interpreters are provided.",
            starts_at=get_local_time(5, 19),
            ends_at=get_local_time(5, 20, 30),
            capacity=30,
        ),
        age_days=6,
        going_count=20,
        maybe_count=6,
        no_count=3,
        are_test_logins_going=True,
    ),
    EventSeed(
        EventContent(
            title="Know your rights clinic",
            location="Library",
            description="Ten minutes each with a housing lawyer. Bring your lease.",
            starts_at=get_local_time(5, 17, 30),
            ends_at=get_local_time(5, 18, 30),
            capacity=6,
        ),
        age_days=8,
        going_count=6,
        maybe_count=2,
    ),
    EventSeed(
        EventContent(
            title="Courtyard clean-up day",
            location="Courtyard",
            description="Come for as long as you can. We have gloves, bags and hot drinks.",
            all_day=True,
            start_date=get_local_date(15),
            end_date=get_local_date(15),
        ),
        age_days=4,
        going_count=9,
        maybe_count=4,
    ),
    EventSeed(
        EventContent(
            title="City housing hearing",
            location="City Hall, room 210",
            description=HEARING_DESCRIPTION,
            translations=HEARING_TRANSLATIONS,
            starts_at=get_local_time(12, 10),
            ends_at=get_local_time(12, 12),
        ),
        age_days=7,
        going_count=5,
        no_count=2,
    ),
    EventSeed(
        EventContent(
            title="Potluck dinner",
            cover=CoverRequest(scene=CoverScene.DINNER),
            location="Community room, 42 Elm Street",
            starts_at=get_local_time(-5, 18),
            ends_at=get_local_time(-5, 21),
        ),
        age_days=20,
        going_count=8,
        are_test_logins_going=True,
    ),
    EventSeed(
        EventContent(
            title="Boiler room walk-through",
            location="Basement, Building A",
            starts_at=get_local_time(10, 18),
            ends_at=get_local_time(10, 19),
        ),
        age_days=3,
        going_count=3,
        community=REPAIRS_TEAM,
    ),
    EventSeed(
        EventContent(
            title="Bake sale",
            cover=CoverRequest(scene=CoverScene.MARKET),
            location="School gym",
            starts_at=get_local_time(9, 15),
            ends_at=get_local_time(9, 17),
        ),
        age_days=11,
        going_count=4,
        are_test_logins_going=True,
        community=OAK_SCHOOL,
        is_cancelled=True,
    ),
]


async def seed_rsvps(session: AsyncSession, seed: EventSeed) -> None:
    title = seed.content.title
    counts: dict[RequestedAnswer, int] = {
        RsvpAnswer.GOING: seed.going_count,
        RsvpAnswer.MAYBE: seed.maybe_count,
        RsvpAnswer.NO: seed.no_count,
    }
    answers = [answer for answer, count in counts.items() for _ in range(count)]
    if seed.are_test_logins_going:
        for actor in seed.community.list_test_logins():
            await set_rsvp(
                session,
                actor=actor,
                event_id=derive_id(title),
                request=RsvpRequest(answer=RsvpAnswer.GOING),
            )
    actors = seed.community.sample_members(len(answers), seed=title, with_test_logins=False)
    for actor, answer in zip(actors, answers, strict=True):
        await set_rsvp(
            session, actor=actor, event_id=derive_id(title), request=RsvpRequest(answer=answer)
        )


async def seed_events(session: AsyncSession) -> None:
    for seed in EVENTS:
        author = seed.community.organizer
        request = EventCreate(id=derive_id(seed.content.title), **dict(seed.content))
        with backdate_clock(days=seed.age_days):
            await create_event(
                session, actor=author, community_id=seed.community.id, request=request
            )
            await seed_rsvps(session, seed)
        if seed.is_cancelled:
            with backdate_clock(days=1.5):
                await cancel_event(session, actor=author, event_id=request.id)
