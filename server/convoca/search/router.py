from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page
from convoca.search import service
from convoca.search.schemas import SearchQuery, SearchResult

router = APIRouter(tags=["search"])


@router.get("/communities/{community_id}/search")
async def search_community(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    query: Annotated[SearchQuery, Query()],
) -> Page[SearchResult]:
    return await service.search_community(
        session, actor=actor, community_id=community_id, query=query
    )
