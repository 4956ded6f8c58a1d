from collections.abc import Mapping
from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.announcements.editing import update_announcement
from convoca.announcements.receipts import acknowledge_announcement, mark_seen
from convoca.announcements.schemas import (
    AnnouncementCreate,
    AnnouncementTranslationRequest,
    AnnouncementUpdate,
)
from convoca.announcements.service import create_announcement
from convoca.models.users import Language
from dev.seed.clock import backdate_clock
from dev.seed.communities import BUILDING_A, BUILDING_B, ELM_STREET, OAK_SCHOOL, CommunitySeed
from dev.seed.documents import build_pdf
from dev.seed.files import FileSeed, seed_file
from dev.seed.ids import derive_id
from dev.seed.images import PhotoSeed, seed_photos
from dev.seed.pictures import draw_laundry_room
from dev.seed.translations import HEAT_GUIDE, HEAT_GUIDE_TRANSLATIONS


@dataclass(frozen=True)
class AnnouncementSeed:
    title: str
    body: str
    age_days: float
    community: CommunitySeed = ELM_STREET
    # Zero for an announcement that needs no acknowledgement.
    acknowledged_count: int = 0
    is_read_by_test_logins: bool = True
    attachments: tuple[FileSeed, ...] = ()
    photos: tuple[PhotoSeed, ...] = ()
    edited_body: str | None = None
    translations: Mapping[Language, AnnouncementTranslationRequest] = field(default_factory=dict)


PLUMBER_NOTICE = build_pdf("Notice to residents\nThe water will be off on Tuesday, 9 am to 1 pm.")
ANNOUNCEMENTS = [
    AnnouncementSeed(
        "Water off Tuesday, 9 am to 1 pm",
        "The riser in Building A is being replaced. Fill a few bottles the night before, and tell"
        " us if a neighbor needs a hand.",
        age_days=0.09,
        acknowledged_count=36,
        is_read_by_test_logins=False,
        attachments=(FileSeed("/Plumber notice.pdf", PLUMBER_NOTICE, age_days=0.1),),
    ),
    AnnouncementSeed(
        "The landlord has answered our letter",
        "Mr. Whitfield has agreed to meet three of us this month. He did not mention the days"
        " without heat.\n\nWe will read his reply together at the general meeting.",
        age_days=3,
    ),
    AnnouncementSeed(
        "No heat? What to do", HEAT_GUIDE, age_days=4, translations=HEAT_GUIDE_TRANSLATIONS
    ),
    AnnouncementSeed(
        "New laundry room hours",
        "The laundry room is now open from 7 am to 9 pm.",
        age_days=9,
        photos=(PhotoSeed(draw_laundry_room, "Three washing machines in the laundry room"),),
        edited_body="The laundry room is now open from 7 am to 10 pm, weekends included.",
    ),
    AnnouncementSeed(
        "Keep the rear stairs clear",
        "The fire inspector is coming. Please move bikes and strollers to the basement.",
        age_days=12,
        community=BUILDING_A,
        acknowledged_count=21,
        edited_body="The fire inspector is coming. Please move bikes and strollers to the bike"
        " room, next to the laundry.",
    ),
    AnnouncementSeed(
        "The elevator is running again",
        "If it stops again, note the time and tell the Repairs team.",
        age_days=6,
        community=BUILDING_B,
    ),
    AnnouncementSeed(
        "Pick-up moves to the side gate",
        "The main entrance is being repaved. Until it is done, meet your child on Acorn Lane.",
        age_days=5,
        community=OAK_SCHOOL,
        acknowledged_count=12,
    ),
]


async def record_readers(session: AsyncSession, seed: AnnouncementSeed) -> None:
    announcement_id = derive_id(seed.title)
    if seed.acknowledged_count > 0:
        readers = seed.community.sample_members(
            seed.acknowledged_count, seed=seed.title, with_test_logins=seed.is_read_by_test_logins
        )
        for reader in readers:
            await acknowledge_announcement(
                session, actor=reader, announcement_id=announcement_id, expected_version=None
            )
    elif seed.is_read_by_test_logins:
        for reader in seed.community.list_test_logins():
            await mark_seen(session, actor=reader, announcement_id=announcement_id)


async def seed_announcement(
    session: AsyncSession, storage: FileStorage, seed: AnnouncementSeed
) -> None:
    author = seed.community.organizer
    selection = await seed_photos(session, storage, author, seed.community.id, seed.photos)
    request = AnnouncementCreate(
        id=derive_id(seed.title),
        title=seed.title,
        body=seed.body,
        translations=dict(seed.translations),
        requires_ack=seed.acknowledged_count > 0,
        image_ids=selection.image_ids,
        image_descriptions=selection.image_descriptions,
        attachment_ids={attachment.id for attachment in seed.attachments},
    )
    with backdate_clock(days=seed.age_days):
        await create_announcement(
            session, actor=author, community_id=seed.community.id, request=request
        )
        await record_readers(session, seed)
        if seed.edited_body:
            edit = AnnouncementUpdate.model_validate(dict(request, body=seed.edited_body))
            await update_announcement(
                session, actor=author, announcement_id=request.id, request=edit
            )


async def seed_announcements(session: AsyncSession, storage: FileStorage) -> None:
    for seed in ANNOUNCEMENTS:
        for attachment in seed.attachments:
            await seed_file(session, storage, attachment, is_attachment=True)
        await seed_announcement(session, storage, seed)
