from tests.features.photos.support import unmount_photo_directory
from tests.support import read_error, read_json


async def test_released_sandbox_unlock_can_be_revoked(get_user, run_command):
    result = await run_command("revoke-unlock", "mallory")

    assert "1 purchase(s)" in result.output
    assert not read_json(await get_user("mallory").get("/me"))["isPremium"]


async def test_unmounted_volume_is_detected_before_any_new_upload(bob, context):
    with unmount_photo_directory(context):
        assert read_error(await bob.post_photo()) == (503, "service_unavailable")
