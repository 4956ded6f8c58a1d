from typing import Annotated

from fastapi import APIRouter, Query

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.dashboard import service
from convoca.dashboard.schemas import Dashboard, DashboardQuery

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[DashboardQuery, Query()]
) -> Dashboard:
    return await service.get_dashboard(session, actor=actor, query=query)
