import pytest

from hereabouts.models.users import OnboardingStep
from tests.features.social.support import list_usernames, update_user


@pytest.mark.parametrize(
    ("text", "expected_usernames"),
    [
        ("bob", ["bob", "bob_2", "bobby"]),
        (" @BOBB ", ["bobby"]),
        ("bob_", ["bob_2"]),
        ("%", []),
        ("@", []),
        ("bø_", []),
        ("alice", []),
    ],
)
async def test_search_matches_a_literal_username_prefix(
    alice, create_user, text, expected_usernames
):
    for username in ("bobby", "bob_2", "bob", "boc"):
        await create_user(username)

    assert await list_usernames(alice, "/users", username=text) == expected_usernames


async def test_user_without_a_chosen_username_is_in_no_list(context, alice, bob):
    place = await bob.create_place()
    await alice.put(f"/places/{place['id']}/love")
    await bob.put(f"/users/{alice.id}/follow")

    await update_user(context, bob, onboarding_step=OnboardingStep.USERNAME)

    assert await list_usernames(alice, "/users", username="bob") == []
    for path in (f"/users/{alice.id}/followers", "/me/similar-users", "/me/suggested-users"):
        assert await list_usernames(alice, path) == []


@pytest.mark.parametrize("text", ["zoe", "Zoë O'Neil", "oneil", "one zo", "美咲"])
async def test_search_matches_a_display_name(alice, bob, text):
    await bob.patch("/me", json={"displayName": "Zoë O’Neil 佐藤美咲"})

    assert await list_usernames(alice, "/users", username=text) == ["bob"]


async def test_usernames_precede_display_names(alice, bob, carol):
    await bob.patch("/me", json={"displayName": "Carol Bobson"})

    assert await list_usernames(alice, "/users", username="carol") == ["carol", "bob"]
