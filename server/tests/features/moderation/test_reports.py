from uuid import uuid4

import pytest

from tests.support import read_error

TARGET_TYPES = ["user", "place", "photo", "note", "song", "message"]


def post_report(user, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam", **fields}
    return user.post("/reports", json=body)


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_report_reaches_the_operator(alice, targets, run_command, target_type):
    target_id = targets[target_type].id

    response = await post_report(alice, target_type, target_id)

    assert response.status_code == 204
    assert f"{target_type} {target_id} by @bob" in (await run_command("reports")).output


@pytest.mark.parametrize("target_type", TARGET_TYPES)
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
