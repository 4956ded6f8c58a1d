import asyncio
from contextlib import ExitStack, suppress
from typing import TypeVar

from asyncpg import PostgresError
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from convoca.authorization.actor import load_actor
from convoca.authorization.tokens import decode_session_id
from convoca.core.errors import UnauthenticatedError
from convoca.core.transaction_queue import ServerBusyError
from convoca.realtime.hub import Hub
from convoca.realtime.resumption import find_missed_envelopes, find_sync_time
from convoca.realtime.schemas import AuthenticationMessage, SubscriptionMessage
from convoca.realtime.subscriber import Subscriber

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_SOCKETS_PER_USER = 10

MessageT = TypeVar("MessageT", bound=SubscriptionMessage)

router = APIRouter()


async def receive_message(websocket: WebSocket, model: type[MessageT]) -> MessageT:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return model.model_validate_json(frame.get("text") or "")
    except ValidationError as error:
        reason = f"expected {model.__name__}"
        raise WebSocketException(status.WS_1002_PROTOCOL_ERROR, reason) from error


async def receive_authentication(websocket: WebSocket) -> AuthenticationMessage:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return await receive_message(websocket, AuthenticationMessage)
    except TimeoutError as error:
        raise WebSocketException(status.WS_1002_PROTOCOL_ERROR, "expected a token") from error


async def register_subscriber(
    websocket: WebSocket, message: AuthenticationMessage, cleanup: ExitStack
) -> Subscriber:
    state = websocket.app.state
    hub: Hub = state.hub
    session_id = decode_session_id(state.settings, message.token)
    # Calculated before the wait for a slot, during which more events can be missed.
    sync_time = find_sync_time(message.data_age_seconds)
    # A request-scoped session would hold a pooled connection for the socket's lifetime.
    async with (
        hub.authentication_slots,
        # Overtakes the queued reads, because an app without its socket sends more of them.
        state.transaction_queue.acquire_slot(is_read=False),
        state.session_factory() as session,
    ):
        actor = await load_actor(session, session_id)
        if len(hub.get_user_subscribers(actor.id)) >= MAX_SOCKETS_PER_USER:
            raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "too many sockets")

        subscriber = Subscriber(user_id=actor.id, session_id=session_id, language=actor.language)
        subscriber.apply_subscription(message)
        # Added before the query, so that every event is either delivered or replayed.
        hub.add_subscriber(subscriber)
        cleanup.callback(hub.remove_subscriber, subscriber)
        missed_envelopes = await find_missed_envelopes(session, actor, sync_time)
    hub.resume_subscriber(subscriber, missed_envelopes)
    return subscriber


async def authenticate_socket(websocket: WebSocket, cleanup: ExitStack) -> Subscriber:
    message = await receive_authentication(websocket)
    try:
        return await register_subscriber(websocket, message, cleanup)
    except UnauthenticatedError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "unauthenticated") from error
    except (OSError, PostgresError, SQLAlchemyError, ServerBusyError) as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database unavailable") from error


async def send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while not subscriber.is_revoked:
            for message in await subscriber.dequeue_messages():
                await websocket.send_text(message)
        await websocket.close(status.WS_1008_POLICY_VIOLATION, "unauthenticated")


async def exchange_messages(websocket: WebSocket) -> None:
    with ExitStack() as cleanup:
        subscriber = await authenticate_socket(websocket, cleanup)
        sender = asyncio.create_task(send_messages(websocket, subscriber))
        cleanup.callback(sender.cancel)
        while True:
            subscriber.apply_subscription(await receive_message(websocket, SubscriptionMessage))


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await exchange_messages(websocket)
        except WebSocketException as error:
            # Starlette's own handler would log an error if the client has already gone.
            await websocket.close(error.code, error.reason)
