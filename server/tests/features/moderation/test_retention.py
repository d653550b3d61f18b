import hashlib

from hereabouts.scheduler import run_all_jobs
from tests.features.moderation.test_reports import post_report
from tests.system.database import dump_tables


async def test_open_report_keeps_its_text_for_90_days(
    context, clock, alice, bob, targets, run_command
):
    await post_report(alice, "message", targets["message"].id)
    await bob.delete("/me")

    clock.advance(days=89)
    await run_all_jobs(context)
    assert "by a deleted account: 'Rude message'" in (await run_command("reports")).output

    clock.advance(days=1)
    await run_all_jobs(context)
    assert not (await dump_tables(context))["reports"]


async def test_kept_report_holds_no_id_or_plain_hash(context, alice, bob):
    await post_report(alice, "user", bob.id)

    await bob.delete("/me")

    rows = (await dump_tables(context))["reports"]
    plain_hash = hashlib.sha256(b"bob@example.com").hexdigest()
    assert rows
    assert [item for item in (bob.id, "bob@example.com", plain_hash) if item in rows] == []


async def test_resolved_report_is_deleted_with_the_account(context, alice, bob, run_command):
    await post_report(alice, "user", bob.id)
    await run_command("dismiss", bob.id)

    await bob.delete("/me")

    assert not (await dump_tables(context))["reports"]


async def test_kept_report_is_in_the_history_of_a_returning_user(
    clock, alice, bob, targets, create_user, run_command
):
    await post_report(alice, "message", targets["message"].id)
    await bob.delete("/me")
    clock.advance(days=1)

    await post_report(alice, "user", (await create_user("bob")).id)

    last_report = (await run_command("reports")).output.split("\n\n")[1]
    assert "message by a deleted account, open: 'Rude message'" in last_report
