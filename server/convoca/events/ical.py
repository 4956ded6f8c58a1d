import re
from collections.abc import Iterable
from uuid import UUID

import icalendar
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.database import get_deletable_row
from convoca.core.formatted_text import convert_to_plain_text
from convoca.models.communities import Community
from convoca.models.events import Event, EventStatus
from convoca.models.users import Language

ICAL_STATUSES = {EventStatus.SCHEDULED: "CONFIRMED", EventStatus.CANCELLED: "CANCELLED"}
# RFC 5545 allows no control character in TEXT except tab and the escaped line break.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")
TEXT_ESCAPES = str.maketrans({"\\": r"\\", ";": r"\;", ",": r"\,", "\n": r"\n"})
UTC_COMPONENT = icalendar.Timezone.from_tzid("UTC")


class UserText(icalendar.vText):
    r"""A TEXT value. vText itself would turn the `\N` of `C:\New` into a line break."""

    def to_ical(self) -> bytes:
        text = CONTROL_CHARACTERS.sub("", "\n".join(self.splitlines()))
        return text.translate(TEXT_ESCAPES).encode()


def build_component(event: Event, language: Language | None) -> icalendar.Event:
    text = event.get_text(language)
    description = convert_to_plain_text(text.description, event.text_format, include_urls=True)
    component = icalendar.Event()
    component.add("uid", f"{event.id}@convoca")
    component.add("sequence", event.sequence)
    component.add("dtstamp", event.updated_at)
    component.add("dtstart", event.starts_at.date() if event.all_day else event.starts_at)
    component.add("dtend", event.ends_at.date() if event.all_day else event.ends_at)
    component.add("status", ICAL_STATUSES[event.status])
    component.add("summary", UserText(text.title))
    if text.location:
        component.add("location", UserText(text.location))
    if description:
        component.add("description", UserText(description))
    return component


def render_calendar(
    events: Iterable[Event], language: Language | None, *, name: str | None = None
) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Convoca//Calendar//EN")
    calendar.add("version", "2.0")
    if name is not None:
        calendar.add("x-wr-calname", UserText(name))
    for event in events:
        calendar.add_component(build_component(event, language))
    # RFC 5545, section 3.6, requires at least one component.
    if not calendar.subcomponents:
        calendar.add_component(UTC_COMPONENT)
    return bytes(calendar.to_ical())


async def render_community_calendar(
    session: AsyncSession, community_id: UUID, language: Language | None
) -> bytes:
    community = await get_deletable_row(session, Community, community_id)
    events = await session.scalars(
        select(Event).where(Event.community_id == community_id).order_by(Event.starts_at)
    )
    return render_calendar(events, language, name=community.name)
