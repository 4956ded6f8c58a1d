"""A thread with photos, reactions and a mention, and some members' follows and blocks."""

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.discussions.reactions import set_reaction
from convoca.discussions.schemas import ThreadCreate
from convoca.discussions.service import create_thread
from convoca.discussions.subscriptions import set_subscription
from convoca.models.conversation import ReactionKind, SubscriptionState
from convoca.users.blocks import block_user
from dev.seed.clock import backdate_clock
from dev.seed.communities import ELM_STREET
from dev.seed.discussions import PostSeed, seed_read_markers, seed_replies
from dev.seed.ids import derive_id
from dev.seed.images import PhotoSeed, seed_photos
from dev.seed.pictures import draw_moldy_stairwell, draw_moldy_window
from dev.seed.users import AMAL, DANA, LUC, MARIA, VICTOR

TITLE = "Mold in the stairwell again"
THREAD_ID = derive_id(TITLE)
PHOTOS = [
    PhotoSeed(draw_moldy_stairwell, "Black mold on the wall above the stairs"),
    PhotoSeed(draw_moldy_window, "Mold under the third-floor window"),
]
ANSWER = PostSeed(DANA, "Yes. I will send it tonight.", 17, parent_index=0)
REPLIES = [
    PostSeed(LUC, f"@{DANA} can we add these to the letter?", 18, mentioned_names=(DANA,)),
    ANSWER,
    PostSeed(VICTOR, "Open a window and stop complaining.", 16),
]
REACTION_COUNTS = [
    (THREAD_ID, ReactionKind.LIKE, 12),
    (THREAD_ID, ReactionKind.CONCERN, 5),
    (ANSWER.id, ReactionKind.THANKS, 4),
]


async def seed_photo_thread(session: AsyncSession, storage: FileStorage) -> None:
    author = ELM_STREET.get_actor(AMAL)
    selection = await seed_photos(session, storage, author, ELM_STREET.id, PHOTOS)
    request = ThreadCreate(
        id=THREAD_ID,
        title=TITLE,
        body="It is back on the third floor, and worse than in October.",
        image_ids=selection.image_ids,
        image_descriptions=selection.image_descriptions,
    )
    with backdate_clock(hours=20):
        await create_thread(session, actor=author, community_id=ELM_STREET.id, request=request)
    await seed_replies(session, ELM_STREET, THREAD_ID, REPLIES)
    await seed_read_markers(session, ELM_STREET, THREAD_ID, 1 + len(REPLIES))


async def seed_conversation(session: AsyncSession, storage: FileStorage) -> None:
    await seed_photo_thread(session, storage)
    for post_id, kind, count in REACTION_COUNTS:
        is_like = kind is ReactionKind.LIKE
        for actor in ELM_STREET.sample_members(count, seed=kind, with_test_logins=is_like):
            await set_reaction(session, actor=actor, post_id=post_id, kind=kind, is_present=True)

    maria, luc, victor = map(ELM_STREET.get_actor, (MARIA, LUC, VICTOR))
    for actor, state in [(maria, SubscriptionState.FOLLOWING), (luc, SubscriptionState.MUTED)]:
        await set_subscription(session, actor=actor, thread_id=THREAD_ID, state=state)
    await block_user(session, actor=maria, user_id=victor.id)
