from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from convoca.core.database import DatabaseSession
from convoca.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health()
