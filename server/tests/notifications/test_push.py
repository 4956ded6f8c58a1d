import asyncio
from contextlib import asynccontextmanager
from dataclasses import replace
from unittest.mock import DEFAULT, AsyncMock

import pytest

from convoca.adapters.errors import DeliveryError
from convoca.adapters.push import PushPayload, UnregisteredTokenError
from convoca.auth.service import create_user_session
from convoca.authorization.tokens import encode_session_token
from convoca.core.transaction_queue import TransactionQueue
from convoca.delivery.dispatcher import run_dispatcher
from convoca.dispatchers import create_push_dispatcher

TIMEOUT_SECONDS = 10


@pytest.fixture
def send_mock(adapters):
    adapters.push_sender.send = AsyncMock(wraps=adapters.push_sender.send)
    return adapters.push_sender.send


@pytest.fixture
async def second_device(session_factory, settings, member, register_device):
    async with session_factory.begin() as session:
        user_session = await create_user_session(session, user_id=member.id)
    account = replace(member, token=encode_session_token(settings, user_session))
    await register_device(account, "tablet", "android")


@pytest.fixture
def run_blocked_dispatcher(reply, send_mock, delivery_context, monkeypatch):
    """Run a dispatcher whose push waits for a gateway that never responds."""
    monkeypatch.setattr("convoca.delivery.dispatcher.SHUTDOWN_TIMEOUT_SECONDS", 0)
    has_started = asyncio.Event()

    async def wait_forever(_token, _payload):
        send_mock.side_effect = None
        has_started.set()
        await asyncio.Future()

    @asynccontextmanager
    async def start_dispatcher():
        send_mock.side_effect = wait_forever
        async with run_dispatcher(create_push_dispatcher(delivery_context), TransactionQueue(1)):
            await asyncio.wait_for(has_started.wait(), TIMEOUT_SECONDS)
            yield

    return start_dispatcher


async def test_push_holds_only_ids_and_a_generic_message(
    factory, adapters, member, reply, dispatch_pushes
):
    [item] = await factory.list_items("/notifications", member)

    await dispatch_pushes()

    [push] = adapters.push_sender.pushes
    expected_ids = {"id": item["id"], "refId": reply["threadId"], "postId": reply["id"]}
    assert push.payload == PushPayload(
        "New reply",
        {"kind": "reply_posted", "refType": "thread", "recipientId": member.id, **expected_ids},
    )


@pytest.mark.parametrize(
    ("locale", "expected_message"),
    [("en", "New announcement"), ("ar", "إعلان جديد"), ("ru", "Новое объявление")],
)
async def test_push_is_in_the_language_of_its_recipient(
    factory, adapters, community, register_device, dispatch_pushes, locale, expected_message
):
    await register_device(await factory.create_member(community, locale=locale))
    await factory.create_announcement(community)

    await dispatch_pushes()

    assert [push.payload.message for push in adapters.push_sender.pushes] == [expected_message]


async def test_push_goes_to_every_device_of_the_user(second_device, reply, dispatch_pushes):
    assert await dispatch_pushes() == ["phone", "tablet"]


async def test_one_run_continues_after_a_batch_without_pushes(
    client, factory, community, member, reply, dispatch_pushes, monkeypatch
):
    monkeypatch.setattr("convoca.dispatchers.MAX_CONCURRENT_PUSHES", 1)
    await client.put("/notifications/read", auth=member)
    await factory.create_event(community)
    await factory.create_poll(community)

    assert await dispatch_pushes() == ["phone", "phone"]


async def test_read_notification_is_not_pushed(client, member, reply, dispatch_pushes):
    await client.put("/notifications/read", auth=member)

    assert await dispatch_pushes() == []


async def test_deleted_content_is_not_pushed(client, organizer, reply, dispatch_pushes):
    await client.delete(f"/posts/{reply['id']}", auth=organizer)

    assert await dispatch_pushes() == []


async def test_removal_cancels_a_queued_push(factory, community, member, reply, dispatch_pushes):
    await factory.remove_member(community, member)

    assert await dispatch_pushes() == []


@pytest.mark.parametrize(("elapsed_seconds", "expected_tokens"), [(25, []), (30, ["phone"])])
async def test_failed_push_is_retried_after_30_seconds(
    reply, send_mock, clock, dispatch_pushes, elapsed_seconds, expected_tokens
):
    send_mock.side_effect = [DeliveryError("ConnectError"), DEFAULT]
    await dispatch_pushes()

    clock.advance_time(seconds=elapsed_seconds)

    assert await dispatch_pushes() == expected_tokens


async def test_push_is_attempted_five_times_while_the_gateway_is_down(
    factory, member, reply, send_mock, clock, dispatch_pushes
):
    send_mock.side_effect = DeliveryError("ConnectError")

    for _ in range(7):
        clock.advance_time(days=1)
        await dispatch_pushes()

    assert send_mock.await_count == 5
    assert await factory.list_notification_kinds(member) == ["reply_posted"]


@pytest.mark.parametrize(
    ("rejected_token", "expected_tokens"), [("phone", ["tablet"]), ("tablet", ["phone"])]
)
async def test_other_device_receives_one_push_when_a_token_is_rejected(
    second_device,
    reply,
    send_mock,
    clock,
    dispatch_pushes,
    rejected_token,
    expected_tokens,
):
    def reject_token(token, _payload):
        if token.value == rejected_token:
            raise DeliveryError("the gateway reported a failed push")
        return DEFAULT

    send_mock.side_effect = reject_token
    await dispatch_pushes()

    clock.advance_time(days=1)

    assert await dispatch_pushes() == expected_tokens


async def test_unresponsive_gateway_does_not_block_marking_as_read(
    client, member, run_blocked_dispatcher
):
    async with run_blocked_dispatcher(), asyncio.timeout(TIMEOUT_SECONDS):
        response = await client.put("/notifications/read", auth=member)

    assert response.status_code == 204


async def test_push_is_retried_after_its_worker_stops(
    run_blocked_dispatcher, clock, dispatch_pushes
):
    async with run_blocked_dispatcher():
        pass

    clock.advance_time(seconds=30)

    assert await dispatch_pushes() == ["phone"]


async def test_unregistered_token_is_not_used_again(
    factory, community, reply, send_mock, dispatch_pushes
):
    send_mock.side_effect = UnregisteredTokenError("Unregistered")
    await dispatch_pushes()
    await factory.create_event(community)

    await dispatch_pushes()

    assert send_mock.await_count == 1


async def test_reason_of_the_gateway_is_logged(reply, send_mock, dispatch_pushes, caplog):
    send_mock.side_effect = DeliveryError("InvalidProviderToken")

    await dispatch_pushes()

    assert "Push to platform=ios failed: InvalidProviderToken" in caplog.messages


async def test_two_workers_send_each_push_once(
    factory, adapters, community, member, dispatch_pushes, monkeypatch
):
    monkeypatch.setattr("convoca.dispatchers.MAX_CONCURRENT_PUSHES", 2)
    event_ids = [(await factory.create_event(community))["id"] for _ in range(5)]

    await asyncio.gather(dispatch_pushes(), dispatch_pushes())

    pushed_ids = [push.payload.data["refId"] for push in adapters.push_sender.pushes]
    assert sorted(pushed_ids) == sorted(event_ids)


async def test_slow_push_does_not_delay_later_pushes(
    factory, community, member, send_mock, dispatch_pushes, monkeypatch
):
    monkeypatch.setattr("convoca.dispatchers.MAX_CONCURRENT_PUSHES", 2)
    for _ in range(5):
        await factory.create_event(community)
    last_push_started = asyncio.Event()

    async def block_first_push_until_last(_token, _payload):
        if send_mock.await_count == 1:
            await last_push_started.wait()
        if send_mock.await_count == 5:
            last_push_started.set()
        return DEFAULT

    send_mock.side_effect = block_first_push_until_last

    assert await asyncio.wait_for(dispatch_pushes(), TIMEOUT_SECONDS) == ["phone"] * 5
