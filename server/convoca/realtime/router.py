import asyncio
from contextlib import suppress

from asyncpg import PostgresError
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from convoca.authorization.actor import load_actor
from convoca.authorization.tokens import decode_session_id
from convoca.core.database import AppSessionFactory, SessionFactory
from convoca.core.errors import UnauthenticatedError
from convoca.core.settings import AppSettings, Settings
from convoca.realtime.hub import READY_MESSAGE, Hub, Subscriber
from convoca.realtime.schemas import AuthenticationMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_SOCKETS_PER_USER = 10

router = APIRouter()


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(frame.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(status.WS_1002_PROTOCOL_ERROR, "expected a token") from error


async def authenticate_socket(
    websocket: WebSocket, settings: Settings, session_factory: SessionFactory
) -> Subscriber:
    token = await receive_token(websocket)
    try:
        session_id = decode_session_id(settings, token)
        # A request-scoped session would hold a pooled connection for the socket's lifetime.
        async with session_factory() as session:
            actor = await load_actor(session, session_id)
    except UnauthenticatedError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "unauthenticated") from error
    except (OSError, PostgresError, SQLAlchemyError) as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database unavailable") from error
    return Subscriber(user_id=actor.id, session_id=session_id)


async def send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while not subscriber.is_revoked:
            for message in await subscriber.dequeue_messages():
                await websocket.send_text(message)
        await websocket.close(status.WS_1008_POLICY_VIOLATION, "unauthenticated")


@router.websocket("/socket")
async def serve_socket(
    websocket: WebSocket, settings: AppSettings, session_factory: AppSessionFactory
) -> None:
    hub: Hub = websocket.app.state.hub
    await websocket.accept()
    try:
        subscriber = await authenticate_socket(websocket, settings, session_factory)
    except WebSocketDisconnect:
        return
    if hub.count_user_sockets(subscriber.user_id) >= MAX_SOCKETS_PER_USER:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "too many sockets")

    hub.subscribers.add(subscriber)
    subscriber.enqueue_message(READY_MESSAGE)
    sender = asyncio.create_task(send_messages(websocket, subscriber))
    try:
        frame = await websocket.receive()
    finally:
        hub.subscribers.remove(subscriber)
        sender.cancel()
    if frame["type"] != "websocket.disconnect":
        raise WebSocketException(status.WS_1003_UNSUPPORTED_DATA, "only one message is accepted")
