"""The roster as a CSV file that the import reads back."""

import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.csv_text import render_csv
from convoca.models.roster import RosterEntry
from convoca.models.users import Language
from convoca.roster.access import get_roster_community
from convoca.roster.imports.schemas import ImportField
from convoca.roster.imports.vocabulary import list_terms
from convoca.roster.sub_communities import get_sub_community_paths

EXPORTED_FIELDS = [
    ImportField.DISPLAY_NAME,
    ImportField.HOUSEHOLD,
    ImportField.SUB_COMMUNITY,
    ImportField.EMAIL,
    ImportField.LANGUAGE,
    ImportField.IS_VOTING,
    ImportField.IS_DESIGNATED_VOTER,
]


async def render_roster_csv(session: AsyncSession, *, actor: Actor, community_id: UUID) -> str:
    await get_roster_community(session, actor, community_id)
    language = actor.language or Language.EN
    paths = await get_sub_community_paths(session, community_id)
    entries = await session.scalars(
        select(RosterEntry)
        .filter_by(community_id=community_id)
        .order_by(RosterEntry.sort_key, RosterEntry.position)
    )

    header = [list_terms(language, field)[0] for field in EXPORTED_FIELDS]
    boolean_texts = {True: list_terms(language, "yes")[0], False: list_terms(language, "no")[0]}
    rows = [
        [
            entry.display_name or "",
            entry.household or "",
            paths.get(entry.sub_community_id or community_id, ""),
            entry.email or "",
            entry.language or "",
            boolean_texts[entry.is_voting],
            boolean_texts[entry.is_designated_voter],
        ]
        for entry in entries
    ]
    return await asyncio.to_thread(render_csv, [header, *rows])
