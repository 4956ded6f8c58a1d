from typing import Annotated

from fastapi import APIRouter, Query

from convoca.adapters.container import AppBallotKeyStore
from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.dashboard import service
from convoca.dashboard.overviews import list_overviews
from convoca.dashboard.schemas import CommunityOverview, Dashboard, DashboardQuery, OverviewQuery
from convoca.polls.lifecycle import sync_community_polls

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    query: Annotated[DashboardQuery, Query()],
) -> Dashboard:
    await sync_community_polls(session, key_store, actor.community_ids)
    return await service.get_dashboard(session, actor=actor, query=query)


@router.get("/dashboard/communities")
async def list_community_overviews(
    session: DatabaseSession,
    key_store: AppBallotKeyStore,
    actor: CurrentActor,
    query: Annotated[OverviewQuery, Query()],
) -> list[CommunityOverview]:
    await sync_community_polls(session, key_store, actor.community_ids)
    return await list_overviews(session, actor=actor, utc_offset_minutes=query.utc_offset_minutes)
