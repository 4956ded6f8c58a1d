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


class OwnVoter(ResponseModel):
    """A voter whose ballot the viewer casts: the viewer, or with `hasProxy` a proxy's giver."""

    id: UUID
    has_proxy: bool
    display_name: str | None = Field(description="Null if the account or entry is gone.")
    household: str | None
    status: VoterStatus


async def list_own_voters(session: AsyncSession, *, actor: Actor, poll: Poll) -> list[OwnVoter]:
    rows = await session.execute(
        select(
            EligibleVoter.id,
            EligibleVoter.has_proxy,
            func.coalesce(RosterEntry.display_name, User.display_name).label("display_name"),
            RosterEntry.household,
            EligibleVoter.status,
        )
        .select_from(EligibleVoter)
        .outerjoin(RosterEntry, RosterEntry.id == EligibleVoter.roster_entry_id)
        .outerjoin(User, User.id == EligibleVoter.user_id)
        .where(EligibleVoter.poll_id == poll.id, EligibleVoter.caster_id == actor.id)
        .order_by(EligibleVoter.has_proxy, RosterEntry.sort_key, EligibleVoter.id)
    )
    return [OwnVoter.model_validate(row) for row in rows]
