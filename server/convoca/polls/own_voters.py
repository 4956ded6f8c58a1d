from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.schemas import ResponseModel
from convoca.models.polls import Poll
from convoca.models.roster import RosterEntry
from convoca.models.users import User
from convoca.models.voters import EligibleVoter, VoterStatus
from convoca.users.display_names import get_name_tags
from convoca.users.schemas import NameTag


class OwnVoter(ResponseModel):
    """A voter whose ballot the viewer casts: the viewer, or with `hasProxy` a proxy's giver."""

    id: UUID
    has_proxy: bool
    display_name: str | None = Field(description="Null if the account or entry is gone.")
    name_tag: NameTag = None
    household: str | None
    status: VoterStatus


async def list_own_voters(session: AsyncSession, *, actor: Actor, poll: Poll) -> list[OwnVoter]:
    name = func.coalesce(RosterEntry.display_name, User.display_name, EligibleVoter.removed_name)
    household = func.coalesce(RosterEntry.household, EligibleVoter.removed_household)
    result = await session.execute(
        select(
            EligibleVoter.id,
            EligibleVoter.user_id,
            EligibleVoter.roster_entry_id,
            EligibleVoter.has_proxy,
            name.label("display_name"),
            household.label("household"),
            EligibleVoter.status,
        )
        .select_from(EligibleVoter)
        .outerjoin(RosterEntry, RosterEntry.id == EligibleVoter.roster_entry_id)
        .outerjoin(User, User.id == EligibleVoter.user_id)
        .where(EligibleVoter.poll_id == poll.id, EligibleVoter.caster_id == actor.id)
        .order_by(EligibleVoter.has_proxy, RosterEntry.sort_key, EligibleVoter.id)
    )
    rows = result.all()
    giver_names = {
        row.user_id: row.display_name
        for row in rows
        if row.has_proxy and row.user_id and row.roster_entry_id is None
    }
    name_tags = await get_name_tags(session, poll.community_id, giver_names)
    return [
        OwnVoter.model_validate(row).model_copy(update={"name_tag": name_tags.get(row.user_id)})
        for row in rows
    ]
