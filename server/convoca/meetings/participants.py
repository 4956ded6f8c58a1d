from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids, match_search_words
from convoca.core.locks import prevent_deletion
from convoca.core.pagination import Page, fetch_page
from convoca.meetings.access import get_meeting_with_role
from convoca.meetings.attendance_schemas import ParticipantResponse, ProxySummary
from convoca.meetings.people import Person, get_person, select_invitees, select_people
from convoca.models.communities import Community, Role
from convoca.models.meetings import Meeting, Participant
from convoca.models.roster import RosterEntry
from convoca.models.voters import Electorate
from convoca.polls.paper.schemas import VoterName, VoterQuery
from convoca.users.display_names import get_name_tags


async def save_participant(
    session: AsyncSession, meeting: Meeting, person: Person, **changes: object
) -> UUID:
    """Create or update the row of `person`, and return its id."""
    if person.roster_entry_id:
        await prevent_deletion(session, RosterEntry, person.roster_entry_id)
    id_column_name = "roster_entry_id" if person.roster_entry_id else "user_id"
    values = {"meeting_id": meeting.id, **changes}
    result = await session.execute(
        insert(Participant)
        .values({id_column_name: person.voter_id, **values})
        .on_conflict_do_update(index_elements=["meeting_id", "voter_id"], set_=values)
        .returning(Participant.id)
    )
    return result.scalar_one()


def build_proxy(giver: Person, name_tags: dict[UUID, str | None]) -> ProxySummary | None:
    if giver.proxy_status is None:
        return None
    holder = VoterName(
        display_name=giver.holder_name,
        name_tag=name_tags.get(giver.holder_account_id) if giver.holder_account_id else None,
        # The roster is private, so a mere request does not reveal the holder's household.
        household=giver.holder_household if giver.has_valid_proxy else None,
    )
    return ProxySummary(holder=holder, status=giver.proxy_status)


def build_participant(person: Person, name_tags: dict[UUID, str | None]) -> ParticipantResponse:
    return ParticipantResponse(
        voter_id=person.voter_id,
        display_name=person.display_name,
        name_tag=name_tags.get(person.voter_id),
        household=person.household,
        has_account=person.account_id is not None,
        is_voter=person.is_voter,
        can_become_voter=person.household_id is not None and not person.is_voter,
        is_present=person.is_present,
        presence_changed_at=person.presence_changed_at,
        proxy=build_proxy(person, name_tags),
        is_represented=person.is_represented,
    )


async def get_member_name_tags(
    session: AsyncSession, meeting: Meeting, people: list[Person]
) -> dict[UUID, str | None]:
    """Return the tags of `people` and of their proxy holders, by user id. An entry has none."""
    if meeting.electorate is not Electorate.MEMBERS:
        return {}
    names = {person.voter_id: person.display_name for person in people}
    holder_names = {
        person.holder_account_id: person.holder_name
        for person in people
        if person.holder_account_id
    }
    return await get_name_tags(session, meeting.community_id, names | holder_names)


async def get_participant(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, voter_id: UUID
) -> ParticipantResponse:
    meeting = await get_meeting_with_role(session, actor, meeting_id, Role.ORGANIZER)
    person = await get_person(session, meeting, voter_id)
    return build_participant(person, await get_member_name_tags(session, meeting, [person]))


async def list_participants(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, query: VoterQuery
) -> Page[ParticipantResponse]:
    meeting = await get_meeting_with_role(session, actor, meeting_id, Role.ORGANIZER)
    invitees, people = select_invitees(meeting), select_people(meeting)
    statement = (
        select(invitees.c.voter_id, Community.name)
        .outerjoin_from(invitees, Community, Community.id == invitees.c.sub_community_id)
        .where(match_search_words(invitees.c.search_text, query.query))
    )
    page = await fetch_page(
        session, statement, query, sort_keys=[invitees.c.sort_key, invitees.c.voter_id]
    )
    sub_community_names = dict(page.rows)
    # Only this page is joined with the participants, whose number the planner underestimates.
    rows = await session.execute(
        select(people)
        .where(match_ids(people.c.voter_id, sub_community_names))
        .order_by(people.c.sort_key, people.c.voter_id)
    )
    listed_people = [Person(*row) for row in rows]
    name_tags = await get_member_name_tags(session, meeting, listed_people)
    items = [
        build_participant(person, name_tags).model_copy(
            update={"sub_community_name": sub_community_names[person.voter_id]}
        )
        for person in listed_people
    ]
    return Page(items=items, next_cursor=page.next_cursor)
