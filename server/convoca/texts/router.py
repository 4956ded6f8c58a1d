from uuid import UUID

from fastapi import APIRouter

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.texts import languages
from convoca.texts.schemas import LanguageUsage

router = APIRouter(tags=["communities"])


@router.get("/communities/{community_id}/languages")
async def list_member_languages(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> list[LanguageUsage]:
    return await languages.list_member_languages(session, actor=actor, community_id=community_id)
