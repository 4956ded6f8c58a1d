from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from convoca.core.database import AppSessionFactory
from convoca.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session_factory: AppSessionFactory) -> Health:
    # Bypasses the transaction queue, so that a busy server does not seem to be down.
    async with session_factory() as session:
        await session.execute(select(1))
    return Health()
