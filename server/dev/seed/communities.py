from dataclasses import dataclass
from random import Random
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.communities.invite_codes import INVITE_CODE_LIFETIME
from convoca.communities.members import start_membership
from convoca.communities.schemas import CommunityCreate, SubCommunityCreate
from convoca.communities.service import create_community, create_sub_community
from convoca.core.clock import get_current_time
from convoca.core.settings import CommunityCreationSettings
from convoca.memberships.join_requests import create_join_request
from convoca.models.communities import Community, Role
from dev.seed import users
from dev.seed.clock import backdate_clock
from dev.seed.ids import derive_id

STAFF_ROLES = {users.DANA: Role.ORGANIZER, users.LUC: Role.MODERATOR}


@dataclass(frozen=True)
class CommunitySeed:
    name: str
    description: str
    # Without the organizer, who becomes a member by creating the community.
    member_names: list[str]

    @property
    def id(self) -> UUID:
        return derive_id(self.name)

    @property
    def organizer(self) -> Actor:
        return self.get_actor(users.DANA)

    def get_actor(self, name: str) -> Actor:
        return Actor(id=derive_id(name), roles={self.id: STAFF_ROLES.get(name, Role.MEMBER)})

    def list_test_logins(self) -> list[Actor]:
        names = [name for name in self.member_names if name in users.TEST_LOGINS]
        return [self.organizer, *map(self.get_actor, names)]

    def sample_members(self, count: int, *, seed: str, with_test_logins: bool) -> list[Actor]:
        """Return `count` members in random order, among them all test logins or none."""
        random = Random(seed)
        actors = self.list_test_logins() if with_test_logins else []
        other_names = [name for name in self.member_names if name not in users.TEST_LOGINS]
        actors += map(self.get_actor, random.sample(other_names, count - len(actors)))
        random.shuffle(actors)
        return actors


ELM_STREET = CommunitySeed(
    "Elm St Tenants",
    "Neighbors at 40–46 Elm Street, working together for safe homes and fair rent.",
    users.BUILDING_A_RESIDENTS + users.BUILDING_B_RESIDENTS,
)
BUILDING_A = CommunitySeed("Building A", "40 and 42 Elm Street.", users.BUILDING_A_RESIDENTS)
BUILDING_B = CommunitySeed("Building B", "44 and 46 Elm Street.", users.BUILDING_B_RESIDENTS)
REPAIRS_TEAM = CommunitySeed(
    "Repairs team",
    "We log what is broken and follow up with the landlord. Everyone is welcome.",
    [users.AMAL, users.LUC, users.YUSUF, "Kwame Mensah", "Ольга Миронова"],
)
OAK_SCHOOL = CommunitySeed(
    "Oak School Parents", "The parent association of Oak Elementary School.", users.PARENTS
)


async def add_members(session: AsyncSession, seed: CommunitySeed, *, age_days: int) -> Community:
    """Add one member a day, starting `age_days` ago."""
    community = await session.get_one(Community, seed.id)
    roles = STAFF_ROLES if community.parent_id is None else {}
    for index, name in enumerate(seed.member_names):
        with backdate_clock(days=age_days - index):
            role = roles.get(name, Role.MEMBER)
            await start_membership(session, community, derive_id(name), role)
    return community


async def seed_root_community(session: AsyncSession, seed: CommunitySeed, code: str) -> Community:
    request = CommunityCreate(id=seed.id, name=seed.name, description=seed.description)
    default_settings = CommunityCreationSettings.model_construct()
    with backdate_clock(days=365):
        await create_community(
            session, settings=default_settings, actor=seed.organizer, request=request
        )
    community = await add_members(session, seed, age_days=360)
    community.invite_code = code
    community.invite_expires_at = get_current_time() + INVITE_CODE_LIFETIME
    return community


async def seed_communities(session: AsyncSession) -> None:
    elm_street = await seed_root_community(session, ELM_STREET, "K7MQ4XPD")
    elm_street.members_can_upload = True
    elm_street.calendar_feed_enabled = True
    for seed in (BUILDING_A, BUILDING_B, REPAIRS_TEAM):
        request = SubCommunityCreate(
            id=seed.id, name=seed.name, description=seed.description, is_open=seed is REPAIRS_TEAM
        )
        with backdate_clock(days=300):
            await create_sub_community(
                session, actor=ELM_STREET.organizer, parent_id=ELM_STREET.id, request=request
            )
        await add_members(session, seed, age_days=295)

    oak_school = await seed_root_community(session, OAK_SCHOOL, "R3WH9TCN")
    oak_school.requires_approval = True
    oak_school.join_question = "Which class is your child in?"
    answers = ("Second grade, with Ms. Alvarez", "Our twins start kindergarten in February")
    for name, answer, age_hours in zip(users.APPLICANTS, answers, (50, 6), strict=True):
        with backdate_clock(hours=age_hours):
            await create_join_request(session, oak_school, derive_id(name), answer)
