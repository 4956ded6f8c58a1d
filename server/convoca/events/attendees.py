import asyncio
from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content
from convoca.core.csv_text import render_csv
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.core.translations import load_catalog
from convoca.events.access import get_managed_event
from convoca.events.releases import select_participations
from convoca.events.reminders import select_unanswered_member_ids
from convoca.events.schemas import Attendee, AttendeeQuery
from convoca.events.tasks import list_tasks
from convoca.models.communities import Membership
from convoca.models.events import Event, Rsvp
from convoca.models.users import Language, User
from convoca.users.display_names import assign_name_tags, format_tagged_name
from convoca.users.schemas import summarize_member


def build_attendee(user: User, guest_count: int = 0) -> Attendee:
    attendee = Attendee.model_validate(summarize_member(user))
    attendee.guest_count = guest_count
    return attendee


async def list_attendees(
    session: AsyncSession, *, actor: Actor, event_id: UUID, query: AttendeeQuery
) -> Page[Attendee]:
    event = await get_content(session, actor, Event, event_id)
    statement = (
        select(User, Rsvp.guest_count)
        .join_from(User, Rsvp)
        .where(
            Rsvp.event_id == event_id,
            Rsvp.answer == query.answer,
            User.deletion_requested_at.is_(None),
        )
    )
    result = await fetch_page(session, statement, query, sort_keys=[Rsvp.number, Rsvp.user_id])
    attendees = [build_attendee(user, guest_count) for user, guest_count in result.rows]
    await assign_name_tags(session, event.community_id, attendees)
    return Page(items=attendees, next_cursor=result.next_cursor)


async def list_unanswered_members(
    session: AsyncSession, *, actor: Actor, event_id: UUID, page: PageRequest
) -> Page[Attendee]:
    event = await get_managed_event(session, actor, event_id)
    statement = (
        select_unanswered_member_ids(event)
        .add_columns(User)
        .join_from(Membership, User, User.id == Membership.user_id)
    )
    result = await fetch_page(
        session, statement, page, sort_keys=[Membership.search_name, Membership.user_id]
    )
    members = [build_attendee(user) for _, user in result.rows]
    await assign_name_tags(session, event.community_id, members)
    return Page(items=members, next_cursor=result.next_cursor)


async def render_attendee_csv(session: AsyncSession, *, actor: Actor, event_id: UUID) -> str:
    """List everyone who has answered or signed up for a task, by answer and then in order."""
    event = await get_managed_event(session, actor, event_id)
    participations = select_participations()
    result = await session.execute(
        select(User, Rsvp.answer, Rsvp.guest_count)
        .outerjoin_from(User, Rsvp, and_(Rsvp.user_id == User.id, Rsvp.event_id == event_id))
        .where(
            User.id.in_(select(participations.c.user_id).filter_by(event_id=event_id)),
            User.deletion_requested_at.is_(None),
        )
        .order_by(Rsvp.answer, Rsvp.number, User.id)
    )
    entries = [(build_attendee(user, count or 0), answer) for user, answer, count in result]
    await assign_name_tags(session, event.community_id, [attendee for attendee, _ in entries])
    task_titles = defaultdict(list)
    for task in await list_tasks(session, actor, event):
        for volunteer in task.volunteers:
            task_titles[volunteer.id].append(task.title)

    texts = load_catalog(actor.language or Language.EN)["attendee_csv"]
    header = [texts["name"], texts["answer"], texts["guests"], texts["tasks"]]
    rows = [
        [
            format_tagged_name(attendee.display_name, attendee.name_tag),
            texts[answer] if answer else "",
            attendee.guest_count,
            ", ".join(task_titles[attendee.id]),
        ]
        for attendee, answer in entries
    ]
    return await asyncio.to_thread(render_csv, [header, *rows])
