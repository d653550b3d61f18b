from dataclasses import replace
from pathlib import Path
from uuid import uuid4

import pytest

from hereabouts.scheduler import run_all_jobs
from tests.chat_support import block_user, open_accepted_chat, post_message, send_texts
from tests.support import read_error, read_json

TARGET_TYPES = ["user", "place", "photo", "note", "song", "message", "meetup"]


def post_report(user, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam", **fields}
    return user.post("/reports", json=body)


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_report_reaches_the_operator(alice, targets, run_command, target_type):
    target_id = targets[target_type].id

    response = await post_report(alice, target_type, target_id)

    assert response.status_code == 204
    assert f"{target_type} {target_id} by @bob" in (await run_command("reports")).output


@pytest.mark.parametrize("target_type", ["place", "photo", "note", "song", "meetup"])
async def test_blocked_user_cannot_tell_a_target_from_a_missing_one(
    alice, bob, targets, target_type
):
    await bob.put(f"/users/{alice.id}/block")

    for target_id in (targets[target_type].id, str(uuid4())):
        assert read_error(await post_report(alice, target_type, target_id)) == (404, "not_found")


async def test_private_place_and_its_photo_are_not_found(alice, bob):
    place = await bob.create_place(visibility="private")

    assert (await post_report(alice, "place", place["id"])).status_code == 404
    assert (await post_report(alice, "photo", place["photoKey"])).status_code == 404


async def test_message_of_another_chat_is_not_found(carol, targets):
    assert (await post_report(carol, "message", targets["message"].id)).status_code == 404


async def test_blocker_can_still_report_the_user(alice, bob):
    await alice.put(f"/users/{bob.id}/block")

    assert (await post_report(alice, "user", bob.id)).status_code == 204


async def test_own_content_cannot_be_reported(alice):
    place = await alice.create_place()

    assert read_error(await post_report(alice, "place", place["id"])) == (422, "self_target")


async def test_repeated_report_replaces_the_open_one(alice, bob, run_command):
    await post_report(alice, "user", bob.id)
    await post_report(alice, "user", bob.id, reason="harassment")

    output = (await run_command("reports")).output

    assert "harassment, reported by @alice" in output
    assert "1 open report(s)" in output


async def test_report_keeps_the_text_of_deleted_content(alice, bob, targets, run_command):
    await post_report(alice, "note", targets["note"].id)

    await bob.delete(f"/notes/{targets['note'].id}")

    assert "Rude note" in (await run_command("reports")).output


async def test_listing_escapes_control_characters(alice, bob, run_command):
    await post_report(alice, "user", bob.id, comment="\x1b[2Jcleared\nline")

    assert r"'\x1b[2Jcleared\nline'" in (await run_command("reports")).output


@pytest.mark.parametrize("command", [["dismiss"], ["hide", "--reason", "Spam", "place"]])
async def test_command_resolves_the_reports_of_its_target(alice, bob, run_command, command):
    place = await bob.create_place()
    await post_report(alice, "place", place["id"])
    await post_report(alice, "user", bob.id)

    await run_command(*command, place["id"])

    output = (await run_command("reports")).output
    assert place["id"] not in output
    assert bob.id in output


@pytest.mark.parametrize("target_type", ["user", "message"])
async def test_sender_who_blocks_can_be_reported(alice, bob, targets, target_type):
    await block_user(bob, alice)

    assert (await post_report(alice, target_type, targets[target_type].id)).status_code == 204


async def test_blockers_note_on_an_own_place_can_be_reported(bob, carol, targets):
    await block_user(bob, carol)

    assert (await post_report(carol, "note", targets["note"].id)).status_code == 204


async def test_hiding_a_place_resolves_its_photos_reports(alice, bob, run_command):
    place = await bob.create_place()
    await post_report(alice, "photo", place["photoKey"])

    await run_command("hide", "place", place["id"], "--reason", "Spam")

    assert "0 open report(s)" in (await run_command("reports")).output


async def test_listing_names_the_place_and_the_photos_file(context, alice, bob, run_command):
    place = await bob.create_place(title="Back yard")
    await post_report(alice, "photo", place["photoKey"])

    result = await run_command("reports", PHOTO_DIRECTORY=str(context.settings.photo_directory))

    assert "place: 'Back yard' in Florence at 43.76960,11.25580" in result.output
    file_path = Path(result.output.partition("photo: ")[2].splitlines()[0])
    assert file_path in set(context.settings.photo_directory.glob("*/*.jpg"))


async def test_listing_shows_five_messages_on_each_side(alice, bob, run_command):
    chat_id = await open_accepted_chat(bob, alice)
    await send_texts(bob, chat_id, *"abcdef")
    message = read_json(await post_message(bob, chat_id, text="X"))
    await send_texts(alice, chat_id, *"ghijkl")
    await post_report(alice, "message", message["id"])

    lines = (await run_command("reports")).output.splitlines()

    assert "".join(line[-2] for line in lines if " UTC @" in line) == "bcdefXghijk"


async def test_listing_shows_the_accounts_earlier_reports(alice, carol, targets, run_command):
    await post_report(alice, "note", targets["note"].id)
    await run_command("dismiss", targets["note"].id)
    await post_report(carol, "song", targets["song"].id)

    output = (await run_command("reports")).output

    assert "earlier reports: 1" in output
    assert "spam, note by @bob, resolved: 'Rude note'" in output


@pytest.fixture
def count_mails(context, mail):
    """Runs the jobs of a server that has MODERATION_EMAIL."""
    settings = context.settings.model_copy(update={"moderation_email": "mod@example.com"})

    async def run_jobs():
        await run_all_jobs(replace(context, settings=settings))
        return len([item for item in mail.sent_mails if item.recipient == "mod@example.com"])

    return run_jobs


async def test_operator_is_mailed_at_most_hourly(alice, bob, carol, clock, count_mails):
    assert await count_mails() == 0
    await post_report(alice, "user", bob.id)
    assert await count_mails() == 1

    clock.advance(minutes=1)
    await post_report(carol, "user", bob.id)
    assert await count_mails() == 1

    clock.advance(hours=1)
    assert await count_mails() == 2


async def test_operator_is_reminded_daily(alice, bob, clock, count_mails):
    await post_report(alice, "user", bob.id)
    await count_mails()

    clock.advance(hours=23)
    assert await count_mails() == 1
    clock.advance(hours=1)
    assert await count_mails() == 2
