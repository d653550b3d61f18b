from tests.chat_support import list_texts
from tests.support import read_json
from tests.system.database import execute_sql
from tests.upgrade.release import IDS


async def test_meetup_stays_public_and_its_members_keep_the_history(context, alice, bob):
    chat_id = IDS["alice_meetup_chat"]
    stored_texts = await execute_sql(
        context, f"SELECT text FROM messages WHERE chat_id = '{chat_id}' ORDER BY sequence DESC"
    )

    assert read_json(await bob.get(f"/meetups/{IDS['alice_meetup']}"))["audience"] == "public"
    assert stored_texts
    assert await list_texts(bob, chat_id) == stored_texts


async def test_suspended_accounts_love_no_longer_counts(context, alice):
    place = read_json(await alice.get(f"/places/{IDS['lisbon_place']}"))

    assert place["loveCount"] == 0
    assert await execute_sql(context, "SELECT user_id::text FROM withheld_loves") == [IDS["sam"]]
