"""The co-op's meetings: one with final minutes, and one in progress."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.core.clock import get_current_time
from convoca.events.schemas import EventCreate
from convoca.events.service import create_event
from convoca.meetings import agenda, attendance, lifecycle, minutes, notes, proxies, rules, votes
from convoca.meetings.agenda_schemas import (
    AgendaItemCreate,
    AmendmentCreate,
    MeetingPollCreate,
    NoteCreate,
    ShowOfHands,
    VoteOpening,
)
from convoca.meetings.attendance_schemas import ProxyRequest
from convoca.meetings.schemas import MeetingRules
from convoca.models.communities import Role
from convoca.models.polls import Poll
from convoca.models.voters import Electorate, EligibleVoter
from convoca.polls.ballots import cast_ballot
from convoca.polls.paper.schemas import PaperTotals
from convoca.polls.schemas import AddendumCreate, BallotRequest
from dev.seed import users
from dev.seed.clock import backdate_clock
from dev.seed.cooperative import MAPLE_COURT, RESIDENTS
from dev.seed.ids import derive_id

CHAIR = MAPLE_COURT.organizer
ENTRY_IDS = [derive_id(f"Roster entry of {resident.name}") for resident in RESIDENTS]
PRESENT_IDS = ENTRY_IDS[:41]
# The first holder is Maria.
HOLDER_IDS_BY_GIVER_ID = dict(zip(ENTRY_IDS[41:47], ENTRY_IDS[2:8], strict=True))
APPROVALS = {"Lena Okoro": 31, "Kofi Petrov": 27, "Sara Silva": 24, "Ivan Haddad": 15}


@dataclass(frozen=True)
class MeetingSeeder:
    session: AsyncSession
    key_store: BallotKeyStore
    meeting_id: UUID

    async def add_item(self, title: str, *, body: str = "", note: str = "") -> UUID:
        item = AgendaItemCreate(title=title, body=body)
        await agenda.create_item(
            self.session, actor=CHAIR, meeting_id=self.meeting_id, request=item
        )
        if note:
            await notes.create_note(
                self.session, actor=CHAIR, item_id=item.id, request=NoteCreate(text=note)
            )
        return item.id

    async def add_poll(self, item_id: UUID, question: str, **terms: object) -> UUID:
        request = MeetingPollCreate.model_validate(
            {"kind": "yes_no_abstain", "question": question, "liveResults": False, **terms}
        )
        await votes.create_item_poll(
            self.session, key_store=self.key_store, actor=CHAIR, item_id=item_id, request=request
        )
        return request.id

    async def add_amendment(self, motion_id: UUID, question: str) -> UUID:
        request = AmendmentCreate(question=question)
        await votes.create_amendment(
            self.session,
            key_store=self.key_store,
            actor=CHAIR,
            motion_id=motion_id,
            request=request,
        )
        return request.id

    async def start_meeting(self) -> None:
        for giver_id, holder_id in HOLDER_IDS_BY_GIVER_ID.items():
            await proxies.assign_proxy(
                self.session,
                actor=CHAIR,
                meeting_id=self.meeting_id,
                voter_id=giver_id,
                request=ProxyRequest(holder_id=holder_id),
            )
        for voter_id in PRESENT_IDS:
            await attendance.check_in_person(
                self.session, actor=CHAIR, meeting_id=self.meeting_id, voter_id=voter_id
            )
        await lifecycle.start_meeting(self.session, actor=CHAIR, meeting_id=self.meeting_id)

    async def count_hands(self, poll_id: UUID, counts: dict[str, int]) -> None:
        request = ShowOfHands(totals=PaperTotals(paper_count=len(PRESENT_IDS), mark_counts=counts))
        await votes.record_show_of_hands(
            self.session, actor=CHAIR, poll_id=poll_id, request=request
        )

    async def cast_ballots(self, poll_id: UUID, choices: list[str]) -> None:
        voters = await self.session.scalars(
            select(EligibleVoter)
            .filter_by(poll_id=poll_id)
            .where(EligibleVoter.caster_id != derive_id(users.MARIA))
        )
        for voter, choice in zip(voters.all(), choices, strict=False):
            assert voter.caster_id is not None
            caster = Actor(id=voter.caster_id, roles={MAPLE_COURT.id: Role.MEMBER})
            request = BallotRequest.model_validate(
                {"voterId": voter.id, "answer": {"kind": "yes_no_abstain", "choice": choice}}
            )
            await cast_ballot(
                self.session,
                key_store=self.key_store,
                actor=caster,
                poll_id=poll_id,
                request=request,
            )


async def create_seeder(
    session: AsyncSession, key_store: BallotKeyStore, title: str
) -> MeetingSeeder:
    starts_at = get_current_time().replace(minute=0, second=0, microsecond=0)
    event = EventCreate(
        title=title,
        location="Community room",
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=3),
    )
    await create_event(session, actor=CHAIR, community_id=MAPLE_COURT.id, request=event)
    meeting = await rules.save_meeting(
        session,
        actor=CHAIR,
        event_id=event.id,
        rules=MeetingRules(
            electorate=Electorate.HOUSEHOLDS, quorum_count=40, max_proxies_per_holder=2
        ),
    )
    return MeetingSeeder(session, key_store, meeting.id)


async def seed_final_minutes(session: AsyncSession, key_store: BallotKeyStore) -> None:
    with backdate_clock(days=90, hours=2):
        seeder = await create_seeder(session, key_store, "Special members' meeting")
        laundry_id = await seeder.add_item(
            "Laundry room", note="The treasurer presented two quotes."
        )
        motion_id = await seeder.add_poll(
            laundry_id, "Buy four washing machines", config={"threshold": "two_thirds"}
        )
        amendment_id = await seeder.add_amendment(motion_id, "Lease four washing machines")
        election_id = await seeder.add_poll(
            await seeder.add_item("Garden committee"),
            "Who should serve on the garden committee?",
            kind="approval",
            options=[{"label": name} for name in APPROVALS],
            config={"seatCount": 3},
        )
        last_item_id = await seeder.add_item("Other business", note="Postponed for lack of time.")
        await seeder.add_poll(last_item_id, "Repaint the mailboxes")
        await seeder.start_meeting()
    with backdate_clock(days=90, hours=1.2):
        await seeder.count_hands(amendment_id, {"yes": 26, "no": 13, "abstain": 2})
        await seeder.count_hands(motion_id, {"yes": 34, "no": 7})
        option_ids = (await session.get_one(Poll, election_id)).option_ids
        await seeder.count_hands(
            election_id, dict(zip(option_ids, APPROVALS.values(), strict=True))
        )
    with backdate_clock(days=90, hours=0.4):
        await lifecycle.end_meeting(session, actor=CHAIR, meeting_id=seeder.meeting_id)
        await minutes.finalize_minutes(session, actor=CHAIR, meeting_id=seeder.meeting_id)
    with backdate_clock(days=85):
        correction = AddendumCreate(text="Item 1: the treasurer presented three quotes, not two.")
        await minutes.add_correction(
            session, actor=CHAIR, meeting_id=seeder.meeting_id, request=correction
        )


async def seed_meeting_in_progress(session: AsyncSession, key_store: BallotKeyStore) -> None:
    seeder = await create_seeder(session, key_store, "Annual general meeting")
    approval_id = await seeder.add_poll(
        await seeder.add_item("Last meeting's minutes"), "Approve the minutes of the last meeting"
    )
    await seeder.add_item("Treasurer's report", note="The reserve fund stands at $212,000.")
    item_id = await seeder.add_item(
        "Solar panels",
        body="The board proposes panels on the south wing.",
        note="The treasurer presented two quotes.",
    )
    motion_id = await seeder.add_poll(item_id, "Install solar panels this year")
    amendment_id = await seeder.add_amendment(motion_id, "Install solar panels after a third quote")
    await seeder.add_item("Other business")
    await seeder.start_meeting()
    await seeder.count_hands(approval_id, {"yes": 39, "abstain": 2})
    await votes.open_vote(session, actor=CHAIR, poll_id=amendment_id, request=VoteOpening())
    await seeder.cast_ballots(amendment_id, ["yes"] * 22 + ["no"] * 12)


async def seed_meetings(session: AsyncSession, key_store: BallotKeyStore) -> None:
    await seed_final_minutes(session, key_store)
    await seed_meeting_in_progress(session, key_store)
