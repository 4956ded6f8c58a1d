from sqlalchemy import ColumnElement, select

from convoca.models.roster import RosterEntry
from convoca.privacy.records import Sections


def select_roster_records(condition: ColumnElement[bool]) -> Sections:
    entries = select(
        RosterEntry.id,
        RosterEntry.community_id,
        RosterEntry.display_name,
        RosterEntry.household,
        RosterEntry.sub_community_id,
        RosterEntry.email,
        RosterEntry.language,
        RosterEntry.is_voting,
        RosterEntry.is_designated_voter,
        RosterEntry.invited_at,
    )
    return {"rosterEntries": entries.where(condition).order_by(RosterEntry.position)}
