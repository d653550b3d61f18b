import pytest
from pydantic import ValidationError

from hereabouts.features.pages.router import LEGAL_DOCUMENTS
from tests.features.links.support import change_settings, open_page
from tests.system.database import execute_sql

EMAIL = "alice@example.com"
FINGERPRINT = ":".join(["AB"] * 32)
APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def request_code(client, email=EMAIL):
    return client.post("/delete-account", data={"email": email})


def confirm_deletion(client, code):
    return client.post("/delete-account/confirmation", data={"email": EMAIL, "code": code})


@pytest.mark.parametrize("name", ["terms", "privacy"])
async def test_legal_page_has_every_paragraph(client, name):
    page = await open_page(client, f"/{name}")

    for section in LEGAL_DOCUMENTS[name]["sections"]:
        assert all(paragraph in page.text for paragraph in section["paragraphs"])


async def test_store_links_come_from_settings(app, client):
    urls = {"app_store_url": "https://a.example/app", "play_store_url": "https://b.example/app"}
    assert "Get the app" not in (await open_page(client, "/terms")).text

    change_settings(app, **urls)

    assert set(urls.values()) <= set((await open_page(client, "/terms")).list_values("a", "href"))


async def test_association_files_come_from_settings(app, client):
    change_settings(
        app,
        apple_app_id="ABCDE12345.app.hereabouts",
        android_certificate_fingerprints=FINGERPRINT.lower(),
    )

    [detail] = (await client.get(APPLE_PATH)).json()["applinks"]["details"]
    [statement] = (await client.get(ANDROID_PATH)).json()

    assert detail["appIDs"] == ["ABCDE12345.app.hereabouts"]
    assert detail["components"][-1] == {"/": "/l/*"}
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.hereabouts",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


async def test_association_files_name_no_app_without_settings(client):
    assert (await client.get(APPLE_PATH)).json() == {"applinks": {"details": []}}
    assert (await client.get(ANDROID_PATH)).json() == []


@pytest.mark.parametrize(
    "values",
    [
        {"public_url": "https://example.com/?a=1"},
        {"apple_app_id": "app.hereabouts"},
        {"android_certificate_fingerprints": "AB:CD"},
        {"app_store_url": "javascript:alert(1)"},
    ],
)
async def test_invalid_link_setting_is_refused(app, values):
    with pytest.raises(ValidationError):
        change_settings(app, **values)


async def test_emailed_code_deletes_the_account(client, alice, mail):
    await request_code(client, " Alice@Example.com ")
    assert (await alice.get("/me")).status_code == 200

    response = await confirm_deletion(client, mail.codes_by_email[EMAIL])

    assert "Your account is deleted" in response.text
    assert (await alice.get("/me")).status_code == 401


async def test_wrong_codes_use_up_the_attempts(client, alice, mail):
    await request_code(client)
    for _ in range(5):
        assert "That code isn’t right" in (await confirm_deletion(client, "wrong")).text

    response = await confirm_deletion(client, mail.codes_by_email[EMAIL])

    assert "That code no longer works" in response.text
    assert (await alice.get("/me")).status_code == 200


async def test_request_does_not_tell_whether_an_account_exists(client, alice):
    existing, missing = [await request_code(client, email) for email in (EMAIL, "x@example.com")]

    assert existing.text.replace(EMAIL, "x@example.com") == missing.text


async def test_code_creates_no_account(context, client, mail):
    await request_code(client)

    response = await confirm_deletion(client, mail.codes_by_email[EMAIL])

    assert "There is nothing to delete" in response.text
    assert await execute_sql(context, "SELECT id FROM users") == []


async def test_deletion_does_not_end_a_suspension(context, client, alice, mail):
    await execute_sql(context, "UPDATE users SET suspended_at = now()")
    await request_code(client)

    response = await confirm_deletion(client, mail.codes_by_email[EMAIL])

    assert response.status_code == 403
    assert await execute_sql(context, "SELECT username FROM users") == ["alice"]


async def test_code_requests_are_limited(client):
    await request_code(client)

    response = await request_code(client)

    assert response.status_code == 429
    assert "Too many tries" in response.text


@pytest.mark.parametrize("email", ["", "<b>x", "a\x00@example.com"])
async def test_invalid_address_is_explained(client, email):
    response = await request_code(client, email)

    assert response.status_code == 422
    assert "Enter an email address" in response.text
    assert "<b>" not in response.text
