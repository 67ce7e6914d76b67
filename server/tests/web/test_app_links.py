import pytest

FINGERPRINT = ":".join(["AB"] * 32)


def test_fallback_page_leads_into_the_app(client):
    response = client.get("/open/booking/booking-1")

    assert 'href="jangwa://open/booking/booking-1"' in response.text


def test_markup_in_the_path_stays_text(client):
    assert "<script>" not in client.get('/open/"><script>').text


def test_fallback_page_links_to_the_configured_store(client, settings):
    settings.play_store_url = "https://example.com/store"

    page = client.get("/open/wallet").text

    assert 'href="https://example.com/store">Google Play' in page
    assert "App Store" not in page


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [("pt-BR,pt;q=0.9", "pt"), ("nl, DE;q=0.8, en;q=0.5", "de"), ("nl", "en"), ("", "th")],
)
def test_page_is_in_the_language_of_the_browser(client, accept_language, expected):
    response = client.get("/open/wallet", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected}"' in response.text


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_file_needs_its_setting(client, file_name):
    assert client.get(f"/.well-known/{file_name}").status_code == 404


def test_apple_association_claims_only_the_app_links(client, settings):
    settings.ios_app_id = "ABCDE12345.com.jangwa.app"

    [details] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == {
        "appIDs": ["ABCDE12345.com.jangwa.app"],
        "components": [{"/": "/open/*"}, {"/": "/t/*"}],
    }


def test_android_association_lists_each_fingerprint(client, settings):
    settings.android_package = "com.jangwa.app"
    settings.android_cert_fingerprints = f"{FINGERPRINT}, {FINGERPRINT}"

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.jangwa.app",
        "sha256_cert_fingerprints": [FINGERPRINT, FINGERPRINT],
    }
