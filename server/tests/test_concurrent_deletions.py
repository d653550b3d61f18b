"""A deletion cascades into its chat's messages and into its own cards, in no defined order.

Two deletions whose chats hold each other's card therefore lock the same two messages.
"""

import asyncio
from functools import partial

import pytest
from sqlalchemy import func, select

from hereabouts.models.chats import Message
from hereabouts.queries.locks import run_with_lock_backoff
from tests.chat_support import open_accepted_chat, post_message
from tests.support import has_lock_waiter, read_json, send_request, wait_until

both_lock_orders = pytest.mark.parametrize("is_reversed", [False, True])


@pytest.fixture
def delete_during_other_cascade(context, alice, bob):
    """Sends alice's DELETE while another transaction locks the two messages, one by one."""

    async def delete(path, *, chat_id, card, is_reversed):
        messages = [
            read_json(await post_message(alice, chat_id, text="Hello")),
            read_json(await post_message(alice, await open_accepted_chat(alice, bob), **card)),
        ]
        first, second = (
            select(Message.id).filter_by(id=message["id"]).with_for_update()
            for message in (messages[::-1] if is_reversed else messages)
        )
        async with context.session_factory.begin() as session:
            await session.execute(first)
            deletion = asyncio.create_task(alice.delete(path))
            await wait_until(partial(has_lock_waiter, session))
            await session.execute(second)
        return await deletion

    return delete


@both_lock_orders
@pytest.mark.parametrize("path", ["/lists/{list_id}", "/lists/{list_id}/members/{user_id}"])
async def test_list_deletion_does_not_deadlock(
    alice, delete_during_other_cascade, path, is_reversed
):
    shared_list = await send_request(alice, "POST", "/lists", name="Florence")

    response = await delete_during_other_cascade(
        path.format(list_id=shared_list["id"], user_id=alice.id),
        chat_id=shared_list["chatId"],
        card={"listId": shared_list["id"]},
        is_reversed=is_reversed,
    )

    assert response.status_code == 204


@both_lock_orders
async def test_last_attendees_departure_does_not_deadlock(
    alice, clock, delete_during_other_cascade, is_reversed
):
    place = await alice.create_place()
    body = {"placeId": place["id"], "title": "Photo walk", "startsAt": "2027-01-13T17:00:00Z"}
    meetup = await send_request(alice, "POST", "/meetups", **body)
    clock.advance(days=1)

    response = await delete_during_other_cascade(
        f"/meetups/{meetup['id']}/attendance",
        chat_id=meetup["chatId"],
        card={"meetupId": meetup["id"]},
        is_reversed=is_reversed,
    )

    assert response.status_code == 204


async def test_backoff_restores_the_lock_timeout_for_the_commit(context):
    async with context.session_factory() as session:
        read_timeout = partial(session.scalar, select(func.current_setting("lock_timeout")))
        expected_timeout = await read_timeout()

        await run_with_lock_backoff(
            session, take_ordered_locks=read_timeout, write_rows=read_timeout
        )

        assert await read_timeout() == expected_timeout
