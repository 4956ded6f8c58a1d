import calendar
from dataclasses import dataclass
from pathlib import PurePosixPath
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.files.schemas import UploadQuery
from convoca.files.service import mark_files_seen
from convoca.files.upload_body import StoredUpload
from convoca.files.uploads import register_file
from convoca.images.uploads import stream_content
from dev.seed.clock import backdate_clock, get_local_date
from dev.seed.communities import BUILDING_A, ELM_STREET, OAK_SCHOOL, CommunitySeed
from dev.seed.documents import DOCX_MEDIA_TYPE, build_docx, build_pdf, build_stain_png
from dev.seed.ids import derive_id
from dev.seed.users import AMAL, DANA, GRACE, IRINA, VICTOR

MEDIA_TYPES = {
    ".csv": "text/csv",
    ".docx": DOCX_MEDIA_TYPE,
    ".pdf": "application/pdf",
    ".png": "image/png",
}


@dataclass(frozen=True)
class FileSeed:
    path: str
    content: bytes
    age_days: float
    uploader: str = DANA
    community: CommunitySeed = ELM_STREET

    @property
    def id(self) -> UUID:
        return derive_id(self.path)


def build_minutes(*, age_months: int) -> FileSeed:
    month = calendar.month_name[(get_local_date(0).month - age_months - 1) % 12 + 1]
    content = build_pdf(f"Minutes of the {month} meeting\n1. Repairs\n2. Dues\n3. Next steps")
    return FileSeed(f"/Minutes/{month} minutes.pdf", content, 1 + 30 * (age_months - 1), GRACE)


UNSEEN_FILE = build_minutes(age_months=1)
REPORTED_FILE = FileSeed("/Cheap movers.pdf", build_pdf("Hale Movers\n20% off!"), 1.2, VICTOR)
SEEN_FILES = [
    *(build_minutes(age_months=age_months) for age_months in (2, 3, 4)),
    FileSeed("/Forms/Repair request.pdf", build_pdf("Repair request\nUnit:\nProblem:"), 80),
    FileSeed("/Forms/طلب إصلاح.docx", build_docx("طلب إصلاح\nرقم الشقة:"), 78, AMAL),
    FileSeed("/Forms/Заявка на ремонт.docx", build_docx("Заявка на ремонт\nКвартира:"), 77, IRINA),
    FileSeed("/Roof damage.png", build_stain_png(480, 360), 10, IRINA),
    FileSeed("/Heating log.csv", b"Day,Unit,Degrees F\n1,3B,54\n2,3B,52\n3,3B,51\n", 7, AMAL),
    FileSeed(
        "/Letter to landlord.docx",
        build_docx("Dear Mr. Whitfield,\nWe had no heat for eleven days last month."),
        4,
        AMAL,
    ),
    FileSeed("/Bylaws.pdf", build_pdf("Bylaws\n1. Every tenant may join and has one vote."), 2),
    REPORTED_FILE,
    FileSeed(
        "/Fire exits.pdf", build_pdf("Fire exits\nUse the rear stairs."), 45, DANA, BUILDING_A
    ),
    FileSeed("/Field trip form.pdf", build_pdf("Field trip\nChild's name:"), 8, DANA, OAK_SCHOOL),
]


async def seed_file(
    session: AsyncSession, storage: FileStorage, seed: FileSeed, *, is_attachment: bool = False
) -> None:
    path = PurePosixPath(seed.path)
    upload = StoredUpload(
        storage_key=uuid4().hex,
        name=path.name,
        mime=MEDIA_TYPES[path.suffix],
        size_bytes=len(seed.content),
    )
    query = UploadQuery(
        id=seed.id,
        community_id=seed.community.id,
        directory_path=str(path.parent),
        is_attachment=is_attachment,
    )
    await storage.save(upload.storage_key, stream_content(seed.content))
    with backdate_clock(days=seed.age_days):
        await register_file(session, seed.community.get_actor(seed.uploader), query, upload)


async def seed_files(session: AsyncSession, storage: FileStorage) -> None:
    for seed in (*SEEN_FILES, UNSEEN_FILE):
        await seed_file(session, storage, seed)
    for community in (ELM_STREET, OAK_SCHOOL):
        for actor in community.list_test_logins():
            await mark_files_seen(session, actor=actor, file_ids=[seed.id for seed in SEEN_FILES])
