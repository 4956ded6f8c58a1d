from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.discussions.editing import delete_post, edit_post
from convoca.discussions.read_state import mark_thread_read
from convoca.discussions.schemas import (
    MentionedMember,
    PostContent,
    PostCreate,
    ReadMarkerUpdate,
    ThreadCreate,
)
from convoca.discussions.service import create_post, create_thread
from convoca.models.polls import Poll
from dev.seed.clock import backdate_clock
from dev.seed.communities import BUILDING_A, ELM_STREET, REPAIRS_TEAM, CommunitySeed
from dev.seed.ids import derive_id
from dev.seed.polls.open_polls import FAIR_POLL, REPAIR_POLL
from dev.seed.users import AMAL, DANA, GRACE, IRINA, LAYLA, LUC, MARIA, TOM, VICTOR, YUSUF


@dataclass(frozen=True)
class PostSeed:
    author: str
    body: str
    age_hours: float
    # An index into the thread's replies. None for a top-level reply.
    parent_index: int | None = None
    edited_body: str | None = None
    is_deleted: bool = False
    mentioned_names: tuple[str, ...] = ()

    @property
    def id(self) -> UUID:
        return derive_id(self.body)


@dataclass(frozen=True)
class ThreadSeed:
    title: str
    root: PostSeed
    replies: Sequence[PostSeed]
    community: CommunitySeed = ELM_STREET
    unread_count: int = 0


SPAM_POST = PostSeed(VICTOR, "Just move out! Hale Movers has 20% off this week.", 30)
PRIVATE_INFO_POST = PostSeed(
    TOM, "It's the family in 4C. Here is their phone number if anyone wants to call: 555-0142.", 1.5
)
THREADS = [
    ThreadSeed(
        "Should we ask for a rent reduction?",
        PostSeed(DANA, "We had no heat for eleven days last month. What should we ask for?", 96),
        [
            PostSeed(MARIA, "Eleven days is a third of the rent. Can we prove the dates?", 70),
            PostSeed(LUC, "The city explains the rules here: https://example.org/heat", 52),
            PostSeed(GRACE, "Sorry, wrong thread.", 40, is_deleted=True),
            SPAM_POST,
            PostSeed(
                AMAL, "I kept a temperature log with photos. Happy to share it.", 3, parent_index=0
            ),
            PostSeed(
                IRINA, "Same here.", 2, parent_index=4, edited_body="Same here for Building B."
            ),
        ],
        unread_count=2,
    ),
    ThreadSeed(
        "Noise after midnight",
        PostSeed(GRACE, "Has anyone else heard loud music on the fourth floor this week?", 28),
        [
            PostSeed(AMAL, "Yes, twice. A friendly note in the lobby might be enough.", 26),
            PRIVATE_INFO_POST,
            PostSeed(LUC, "Please don't share a neighbor's details here.", 0.8, parent_index=1),
        ],
    ),
    ThreadSeed(
        "هل توجد ترجمة في الاجتماع القادم؟",
        PostSeed(LAYLA, "والدتي تريد حضور الاجتماع لكنها لا تتحدث الإنجليزية. من يساعدنا؟", 60),
        [
            PostSeed(AMAL, "نعم، سأترجم إلى العربية. أهلاً وسهلاً بها.", 57),
            PostSeed(LAYLA, "شكراً جزيلاً يا أمل!", 56, parent_index=0),
            PostSeed(YUSUF, "يمكنني ترجمة جدول الأعمال قبل الاجتماع.", 49),
        ],
    ),
    ThreadSeed(
        "Packages left in the lobby",
        PostSeed(MARIA, "Two boxes went missing this month. Could we ask for a locker?", 140),
        [PostSeed(GRACE, "Until then I can take deliveries. I'm home most days.", 135)],
        community=BUILDING_A,
    ),
    ThreadSeed(
        "Open repair requests",
        PostSeed(AMAL, "Still waiting: the radiator in 3B and the light on the rear stairs.", 120),
        [PostSeed(YUSUF, "The light was fixed this morning.", 100)],
        community=REPAIRS_TEAM,
    ),
]
POLL_REPLIES = [
    (
        REPAIR_POLL,
        [
            PostSeed(IRINA, "The roof leak has reached the top-floor bedrooms.", 80),
            PostSeed(AMAL, "True, but the boiler affects every household.", 76, parent_index=0),
            PostSeed(DANA, "We will keep pressing for the other three as well.", 72),
        ],
    ),
    (FAIR_POLL, [PostSeed(GRACE, "The gym is free on all four days if it rains.", 90)]),
]


async def seed_replies(
    session: AsyncSession, community: CommunitySeed, thread_id: UUID, replies: Sequence[PostSeed]
) -> None:
    for reply in replies:
        author = community.get_actor(reply.author)
        parent_id = None if reply.parent_index is None else replies[reply.parent_index].id
        mentions = [
            MentionedMember(user_id=community.get_actor(name).id, name=name)
            for name in reply.mentioned_names
        ]
        request = PostCreate(id=reply.id, body=reply.body, parent_id=parent_id, mentions=mentions)
        with backdate_clock(hours=reply.age_hours):
            await create_post(session, actor=author, thread_id=thread_id, request=request)
            if reply.edited_body:
                await edit_post(
                    session,
                    actor=author,
                    post_id=reply.id,
                    content=PostContent(body=reply.edited_body),
                )
            if reply.is_deleted:
                await delete_post(session, actor=author, post_id=reply.id)


async def seed_read_markers(
    session: AsyncSession, community: CommunitySeed, thread_id: UUID, read_count: int
) -> None:
    for actor in community.list_test_logins():
        await mark_thread_read(
            session,
            actor=actor,
            thread_id=thread_id,
            request=ReadMarkerUpdate(last_post_number=read_count),
        )


async def seed_thread(session: AsyncSession, seed: ThreadSeed) -> None:
    author = seed.community.get_actor(seed.root.author)
    request = ThreadCreate(id=derive_id(seed.title), title=seed.title, body=seed.root.body)
    with backdate_clock(hours=seed.root.age_hours):
        await create_thread(session, actor=author, community_id=seed.community.id, request=request)
    await seed_replies(session, seed.community, request.id, seed.replies)
    read_count = 1 + len(seed.replies) - seed.unread_count
    await seed_read_markers(session, seed.community, request.id, read_count)


async def seed_discussions(session: AsyncSession) -> None:
    for seed in THREADS:
        await seed_thread(session, seed)
    for poll_seed, replies in POLL_REPLIES:
        poll = await session.get_one(Poll, derive_id(poll_seed.question))
        await seed_replies(session, poll_seed.community, poll.thread_id, replies)
        await seed_read_markers(session, poll_seed.community, poll.thread_id, len(replies))
