"""A housing co-op whose roster has 180 people in 120 households."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.communities.members import start_memberships
from convoca.models.roster import RosterEntry
from convoca.models.users import User
from convoca.roster.entry_values import build_entry_values
from convoca.roster.schemas import RosterEntryFields
from convoca.roster.voters import assign_default_voters
from dev.seed import users
from dev.seed.clock import backdate_clock
from dev.seed.communities import CommunitySeed, seed_root_community
from dev.seed.ids import derive_id

RESIDENT_COUNT = 180
HOUSEHOLDS = [f"{floor}{door}" for floor in range(1, 16) for door in "ABCDEFGH"]
FIRST_NAMES = [
    *("Ana", "Jorge", "Ruth", "Omar", "Lena", "Kofi", "Sara", "Ivan", "Nora", "Paul", "Yara"),
    *("Hugo", "Mina", "Leo", "Zoe", "Amir", "Vera", "Sam", "Ines"),
]
LAST_NAMES = [
    *("García", "Weiss", "Mansour", "Chen", "Okoro", "Petrov", "Silva", "Haddad", "Novak"),
    *("Laurent", "Kaplan", "Rivera", "Singh", "Costa", "Berg", "Adler", "Kim"),
]


@dataclass(frozen=True)
class Resident:
    name: str
    household: str
    email: str | None
    has_account: bool


def build_resident(index: int) -> Resident:
    """Every household has a first resident, and every other household a second one."""
    household_index = index if index < len(HOUSEHOLDS) else (index - len(HOUSEHOLDS)) * 2 + 1
    household = HOUSEHOLDS[household_index]
    if index < len(users.TEST_LOGINS):
        name, email = list(users.TEST_LOGINS.items())[index]
        return Resident(name, household, email, has_account=True)
    first_name = FIRST_NAMES[index % len(FIRST_NAMES)]
    last_name = LAST_NAMES[household_index % len(LAST_NAMES)]
    initial = " M." if index >= len(HOUSEHOLDS) else ""
    return Resident(
        name=f"{first_name}{initial} {last_name}",
        household=household,
        email=None if index % 12 == 5 else f"resident{index}@example.org",
        has_account=index % 6 != 5,
    )


RESIDENTS = [build_resident(index) for index in range(RESIDENT_COUNT)]
MAPLE_COURT = CommunitySeed(
    "Maple Court Co-op",
    "A housing cooperative of 120 homes. Each household has one vote.",
    [users.LUC, users.MARIA, users.TOM],
)


def build_entry(resident: Resident) -> RosterEntry:
    fields = RosterEntryFields(
        display_name=resident.name, household=resident.household, email=resident.email
    )
    return RosterEntry(
        id=derive_id(f"Roster entry of {resident.name}"),
        user_id=derive_id(resident.name) if resident.has_account else None,
        **build_entry_values(MAPLE_COURT.id, fields),
    )


async def seed_cooperative(session: AsyncSession) -> None:
    community = await seed_root_community(session, MAPLE_COURT, "M4PX3CRT")
    community.requires_approval = True
    new_users = [
        User(id=derive_id(resident.name), email=resident.email, display_name=resident.name)
        for resident in RESIDENTS
        if resident.has_account and resident.name not in users.TEST_LOGINS
    ]
    with backdate_clock(days=200):
        session.add_all(new_users)
        await start_memberships(session, community, [user.id for user in new_users])
        session.add_all(map(build_entry, RESIDENTS))
        await session.flush()
    await assign_default_voters(session, RosterEntry.community_id == community.id)
