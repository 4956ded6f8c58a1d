from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from convoca.authorization.actor import CurrentActor, CurrentUser
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page, PageQuery
from convoca.users import blocks, service
from convoca.users.schemas import Profile, ProfilePhotoRequest, ProfileUpdate, UserSummary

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


@router.put("/me/photo")
async def update_profile_photo(
    session: DatabaseSession, user: CurrentUser, request: ProfilePhotoRequest
) -> Profile:
    await service.update_photo(session, user=user, image_id=request.image_id)
    return Profile.model_validate(user)


@router.get("/me/blocks")
async def list_blocked_users(
    session: DatabaseSession, actor: CurrentActor, page: PageQuery
) -> Page[UserSummary]:
    return await blocks.list_blocked_users(session, actor=actor, page=page)


@router.put("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(session: DatabaseSession, actor: CurrentActor, user_id: UUID) -> None:
    await blocks.block_user(session, actor=actor, user_id=user_id)


@router.delete("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(session: DatabaseSession, actor: CurrentActor, user_id: UUID) -> None:
    await blocks.unblock_user(session, actor=actor, user_id=user_id)
