from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from convoca.authorization.actor import CurrentActor
from convoca.authorization.mutes import Mute
from convoca.core.database import DatabaseSession
from convoca.core.pagination import Page, PageQuery
from convoca.discussions import (
    editing,
    post_queries,
    reactions,
    read_state,
    service,
    subscriptions,
    thread_lists,
    threads,
)
from convoca.discussions.schemas import (
    PostContent,
    PostCreate,
    PostListQuery,
    PostPage,
    PostResponse,
    ReactionCount,
    ReactionResponse,
    ReadMarkerUpdate,
    SubscriptionUpdate,
    ThreadCreate,
    ThreadDetail,
    ThreadSummary,
    ThreadUpdate,
)
from convoca.models.conversation import ReactionKind

router = APIRouter(tags=["discussions"])


@router.get("/communities/{community_id}/threads")
async def list_threads(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, page: PageQuery
) -> Page[ThreadSummary]:
    return await thread_lists.list_threads(
        session, actor=actor, community_id=community_id, page=page
    )


@router.post("/communities/{community_id}/threads", status_code=HTTPStatus.CREATED)
async def create_thread(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID, request: ThreadCreate
) -> ThreadDetail:
    await service.create_thread(session, actor=actor, community_id=community_id, request=request)
    return await threads.get_thread(session, actor=actor, thread_id=request.id)


@router.get("/communities/{community_id}/mute")
async def get_own_mute(
    session: DatabaseSession, actor: CurrentActor, community_id: UUID
) -> Mute | None:
    return await threads.get_own_mute(session, actor=actor, community_id=community_id)


@router.get("/threads/{thread_id}")
async def get_thread(
    session: DatabaseSession, actor: CurrentActor, thread_id: UUID
) -> ThreadDetail:
    return await threads.get_thread(session, actor=actor, thread_id=thread_id)


@router.patch("/threads/{thread_id}")
async def edit_thread(
    session: DatabaseSession, actor: CurrentActor, thread_id: UUID, request: ThreadUpdate
) -> ThreadDetail:
    await threads.edit_title(session, actor=actor, thread_id=thread_id, title=request.title)
    return await threads.get_thread(session, actor=actor, thread_id=thread_id)


@router.put("/threads/{thread_id}/read-marker", status_code=HTTPStatus.NO_CONTENT)
async def mark_thread_read(
    session: DatabaseSession, actor: CurrentActor, thread_id: UUID, request: ReadMarkerUpdate
) -> None:
    await read_state.mark_thread_read(session, actor=actor, thread_id=thread_id, request=request)


@router.put("/threads/{thread_id}/subscription", status_code=HTTPStatus.NO_CONTENT)
async def set_subscription(
    session: DatabaseSession, actor: CurrentActor, thread_id: UUID, request: SubscriptionUpdate
) -> None:
    await subscriptions.set_subscription(
        session, actor=actor, thread_id=thread_id, state=request.state
    )


@router.get("/threads/{thread_id}/posts")
async def list_posts(
    session: DatabaseSession,
    actor: CurrentActor,
    thread_id: UUID,
    query: Annotated[PostListQuery, Query()],
) -> PostPage:
    return await post_queries.list_posts(session, actor=actor, thread_id=thread_id, query=query)


@router.post("/threads/{thread_id}/posts", status_code=HTTPStatus.CREATED)
async def create_post(
    session: DatabaseSession, actor: CurrentActor, thread_id: UUID, request: PostCreate
) -> PostResponse:
    return await service.create_post(session, actor=actor, thread_id=thread_id, request=request)


@router.patch("/posts/{post_id}")
async def edit_post(
    session: DatabaseSession, actor: CurrentActor, post_id: UUID, request: PostContent
) -> PostResponse:
    return await editing.edit_post(session, actor=actor, post_id=post_id, content=request)


@router.delete("/posts/{post_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_post(session: DatabaseSession, actor: CurrentActor, post_id: UUID) -> None:
    await editing.delete_post(session, actor=actor, post_id=post_id)


@router.get("/posts/{post_id}/reactions")
async def list_reactions(
    session: DatabaseSession, actor: CurrentActor, post_id: UUID, page: PageQuery
) -> Page[ReactionResponse]:
    return await reactions.list_reactions(session, actor=actor, post_id=post_id, page=page)


@router.put("/posts/{post_id}/reactions/{kind}")
async def add_reaction(
    session: DatabaseSession, actor: CurrentActor, post_id: UUID, kind: ReactionKind
) -> list[ReactionCount]:
    return await reactions.set_reaction(
        session, actor=actor, post_id=post_id, kind=kind, is_present=True
    )


@router.delete("/posts/{post_id}/reactions/{kind}")
async def remove_reaction(
    session: DatabaseSession, actor: CurrentActor, post_id: UUID, kind: ReactionKind
) -> list[ReactionCount]:
    return await reactions.set_reaction(
        session, actor=actor, post_id=post_id, kind=kind, is_present=False
    )
