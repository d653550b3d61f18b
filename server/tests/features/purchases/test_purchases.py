import asyncio
import base64
import copy
import json
from dataclasses import replace

import jwt
import pytest
from pydantic import ValidationError
from sqlalchemy import delete

from dev.store import FakeStore, create_signer
from hereabouts.core.settings import Settings
from hereabouts.features.purchases.schemas import Receipt
from hereabouts.gateways.receipts_apple import INTERMEDIATE_OID, LEAF_OID
from hereabouts.models.purchases import Store
from hereabouts.models.users import User
from tests.support import read_error, read_json

TRUSTED_STORE, UNTRUSTED_STORE = FakeStore(), FakeStore()

for_each_store = pytest.mark.parametrize("store", Store)


@pytest.fixture(autouse=True)
def configure_stores(app, context):
    app.state.context = replace(
        context, settings=TRUSTED_STORE.configure_settings(context.settings)
    )


def sign_receipt(store, signer=TRUSTED_STORE, **fields):
    return signer.sign_receipt(store, **{"purchase_key": "1000", **fields})


async def post_receipt(user, receipt):
    return await user.post("/purchases/verify", json=receipt.model_dump())


async def is_premium(user):
    return read_json(await user.get("/me"))["isPremium"]


async def assert_refused(user, receipt, expected_error=(422, "receipt_invalid")):
    assert read_error(await post_receipt(user, receipt)) == expected_error
    assert not await is_premium(user)


@for_each_store
async def test_signed_receipt_unlocks_premium(alice, store):
    account = read_json(await post_receipt(alice, sign_receipt(store, account_id=alice.id)))

    assert account["isPremium"]
    assert await is_premium(alice)


@for_each_store
async def test_same_account_can_resend_a_receipt(alice, store):
    await post_receipt(alice, sign_receipt(store))

    assert (await post_receipt(alice, sign_receipt(store))).status_code == 200


@for_each_store
async def test_replayed_purchase_is_refused_for_another_account(alice, bob, store):
    await post_receipt(alice, sign_receipt(store))

    await assert_refused(bob, sign_receipt(store), (409, "receipt_already_used"))


@for_each_store
async def test_receipt_that_names_another_account_is_refused(alice, bob, store):
    receipt = sign_receipt(store, account_id=alice.id.upper())

    await assert_refused(bob, receipt, (409, "receipt_already_used"))


@for_each_store
async def test_concurrent_requests_unlock_one_account(create_user, store):
    users = [await create_user(f"user_{index}") for index in range(8)]

    responses = await asyncio.gather(*(post_receipt(user, sign_receipt(store)) for user in users))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert sum([await is_premium(user) for user in users]) == 1


@for_each_store
async def test_purchase_of_a_deleted_account_can_be_restored(alice, bob, context, store):
    receipt = sign_receipt(store, account_id=alice.id)
    await post_receipt(alice, receipt)
    async with context.session_factory.begin() as session:
        await session.execute(delete(User).where(User.id == alice.id))

    assert read_json(await post_receipt(bob, receipt))["isPremium"]


@for_each_store
async def test_receipt_signed_by_an_untrusted_key_is_refused(alice, store):
    await assert_refused(alice, sign_receipt(store, UNTRUSTED_STORE))


@pytest.mark.parametrize(
    ("store", "fields"),
    [
        (Store.APPLE, {"bundleId": "com.example.other"}),
        (Store.APPLE, {"productId": "other"}),
        (Store.APPLE, {"type": "Consumable"}),
        (Store.APPLE, {"environment": "Xcode"}),
        (Store.APPLE, {"revocationDate": 1_790_000_000_000}),
        (Store.APPLE, {"signedDate": 1_500_000_000_000}),
        (Store.APPLE, {"purchase_key": ""}),
        (Store.GOOGLE, {"packageName": "com.example.other"}),
        (Store.GOOGLE, {"productId": "other"}),
        (Store.GOOGLE, {"purchaseState": 4}),
        (Store.GOOGLE, {"purchase_key": ""}),
    ],
)
async def test_signed_receipt_with_an_unacceptable_field_is_refused(alice, store, fields):
    await assert_refused(alice, sign_receipt(store, **fields))


async def test_apple_payload_with_another_signature_is_refused(alice):
    signed_part = sign_receipt(Store.APPLE).signed_data.rpartition(".")[0]
    signature = sign_receipt(Store.APPLE, purchase_key="2000").signed_data.rpartition(".")[2]

    await assert_refused(alice, Receipt(store="apple", signed_data=f"{signed_part}.{signature}"))


async def test_unsigned_apple_transaction_is_refused(alice):
    token = jwt.decode_complete(
        sign_receipt(Store.APPLE).signed_data, options={"verify_signature": False}
    )
    unsigned_token = jwt.encode(token["payload"], None, "none", {"x5c": token["header"]["x5c"]})

    await assert_refused(alice, Receipt(store="apple", signed_data=unsigned_token))


@pytest.mark.parametrize(
    ("is_ca", "intermediate_oid", "leaf_oid"),
    [(True, INTERMEDIATE_OID, None), (True, None, LEAF_OID), (False, INTERMEDIATE_OID, LEAF_OID)],
)
async def test_other_chain_under_the_trusted_root_is_refused(
    alice, is_ca, intermediate_oid, leaf_oid
):
    signer = copy.copy(TRUSTED_STORE)
    signer.intermediate = create_signer(
        "Intermediate", issuer=signer.root, is_ca=is_ca, marker_oid=intermediate_oid
    )
    signer.leaf = create_signer(
        "Leaf", issuer=signer.intermediate, is_ca=False, marker_oid=leaf_oid
    )

    await assert_refused(alice, sign_receipt(Store.APPLE, signer))


async def test_untrusted_leaf_under_the_trusted_intermediate_is_refused(alice):
    signer = copy.copy(TRUSTED_STORE)
    signer.leaf = UNTRUSTED_STORE.leaf

    await assert_refused(alice, sign_receipt(Store.APPLE, signer))


@pytest.mark.parametrize("x5c", [None, [], "abc", [1, 2, 3], ["AAAA"] * 3, ["!"] * 3])
async def test_malformed_certificate_chain_is_refused(alice, x5c):
    key = jwt.Key.load(TRUSTED_STORE.leaf.private_key, "ES256")
    token = jwt.encode({}, key, headers={"x5c": x5c})

    await assert_refused(alice, Receipt(store="apple", signed_data=token))


async def test_edited_google_data_is_refused(alice):
    receipt = sign_receipt(Store.GOOGLE, purchaseState=4)
    receipt.signed_data = json.dumps({**json.loads(receipt.signed_data), "purchaseState": 0})

    await assert_refused(alice, receipt)


@for_each_store
@pytest.mark.parametrize("text", ["receipt", "a.b.c", "é\x00"])
async def test_arbitrary_text_is_refused(alice, store, text):
    await assert_refused(alice, Receipt(store=store, signed_data=text, signature=text))


@for_each_store
async def test_unconfigured_store_answers_503(app, alice, settings, store):
    app.state.context = replace(app.state.context, settings=settings)

    await assert_refused(alice, sign_receipt(store), (503, "store_unconfigured"))


async def test_refused_receipts_count_toward_the_rate_limit(alice):
    for _ in range(30):
        await post_receipt(alice, Receipt(store="apple", signed_data="receipt"))

    await assert_refused(alice, sign_receipt(Store.APPLE), (429, "rate_limited"))


def test_settings_decode_base64_store_keys(settings):
    expected_settings = TRUSTED_STORE.configure_settings(settings)
    values = dict(expected_settings)
    for name in ("apple_root_certificate", "google_license_key"):
        values[name] = base64.b64encode(values[name]).decode()

    assert dict(Settings(**values)) == dict(expected_settings)


@pytest.mark.parametrize(
    "values",
    [
        {"apple_bundle_id": "com.example"},
        {"google_package_name": "com.example"},
        {"apple_bundle_id": "com.example", "apple_root_certificate": "AAAA"},
        {"google_package_name": "com.example", "google_license_key": "AAAA"},
    ],
)
def test_settings_refuse_an_incomplete_or_malformed_store(settings, values):
    with pytest.raises(ValidationError):
        Settings(**{**dict(settings), **values})


async def test_sandbox_receipt_unlocks_only_a_review_account(app, alice, bob):
    settings = app.state.context.settings
    values = {**dict(settings), "store_review_emails": "x@example.com, Bob@Example.com"}
    for name in ("apple_root_certificate", "google_license_key"):
        values[name] = base64.b64encode(values[name])
    app.state.context = replace(app.state.context, settings=Settings(**values))
    receipt = sign_receipt(Store.APPLE, environment="Sandbox")

    await assert_refused(alice, receipt)
    assert read_json(await post_receipt(bob, receipt))["isPremium"]


async def test_operator_grants_the_unlock(alice, bob, run_command):
    await run_command("grant-unlock", "Alice")

    assert [await is_premium(alice), await is_premium(bob)] == [True, False]


@for_each_store
async def test_revoked_purchase_cannot_be_replayed(alice, run_command, store):
    await post_receipt(alice, sign_receipt(store))

    result = await run_command("revoke-unlock", "alice")

    assert "1 purchase(s)" in result.output
    await assert_refused(alice, sign_receipt(store))


async def test_revocation_outlives_the_account(alice, bob, run_command):
    await post_receipt(alice, sign_receipt(Store.APPLE))
    await run_command("revoke-unlock", "alice")
    assert (await alice.delete("/me")).status_code == 204

    await assert_refused(bob, sign_receipt(Store.APPLE))


async def test_new_purchase_unlocks_after_a_revocation(alice, run_command):
    await post_receipt(alice, sign_receipt(Store.GOOGLE))
    await run_command("revoke-unlock", "alice")

    await post_receipt(alice, sign_receipt(Store.GOOGLE, purchase_key="1001"))

    assert await is_premium(alice)


@pytest.mark.parametrize("command", ["grant-unlock", "revoke-unlock"])
async def test_command_names_an_unknown_account(run_command, command):
    result = await run_command(command, "nobody")

    assert (result.exit_code, "'nobody'" in result.output) == (1, True)


@pytest.mark.parametrize("command", ["grant-unlock", "revoke-unlock"])
async def test_command_reaches_the_users_open_app(alice, run_command, open_socket, command):
    api_socket = await open_socket(alice)

    await run_command(command, "alice")

    assert await api_socket.list_changes() == [("account", alice.id)]
