from fastapi import APIRouter

from convoca.authorization.actor import CurrentUser
from convoca.core.database import DatabaseSession
from convoca.users import service
from convoca.users.schemas import Profile, ProfileUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("/me")
async def update_profile(
    session: DatabaseSession, user: CurrentUser, request: ProfileUpdate
) -> Profile:
    await service.update_profile(session, user=user, request=request)
    return Profile.model_validate(user)
