from datetime import timedelta

import pytest

from app.media.service import load_media_views
from tests.helpers import read_error, read_json, run_transaction
from tests.media.helpers import post_file, upload_pdf, upload_photo
from tests.media.samples import build_pdf


@pytest.mark.parametrize(
    ("purpose", "expected_status"),
    [("avatar", 200), ("portfolio", 200), ("document", 404), ("chat", 404), ("lesson_note", 404)],
)
def test_key_alone_serves_only_public_files(client, learner, purpose, expected_status):
    file_key = upload_photo(client, learner, purpose)["fileKey"]

    assert client.get(f"/media/{file_key}").status_code == expected_status


def test_signature_of_another_file_is_refused(client, learner, other_learner):
    own_view = upload_photo(client, learner, "document")
    other_view = upload_photo(client, other_learner, "document")

    response = client.get(own_view["url"].replace(own_view["fileKey"], other_view["fileKey"]))

    assert read_error(response) == (404, "not_found")


def test_url_with_an_altered_expiry_is_refused(client, learner):
    url = upload_photo(client, learner, "document")["url"]

    assert read_error(client.get(url.replace("expires=", "expires=9"))) == (404, "not_found")


def test_signed_url_expires_within_an_hour(client, clock, learner):
    url = upload_photo(client, learner, "chat")["url"]

    clock.advance_time(timedelta(hours=1))

    assert read_error(client.get(url)) == (403, "media_url_expired")


def test_signed_url_is_stable_within_a_half_hour(client, clock, learner):
    view = upload_photo(client, learner, "chat")
    clock.advance_time(timedelta(minutes=29))

    later_views = run_transaction(client, load_media_views, [view["fileKey"]])

    assert later_views[view["fileKey"]].url == view["url"]


@pytest.mark.parametrize(
    ("purpose", "expected_header"),
    [
        ("avatar", "public, max-age=604800, immutable"),
        ("chat", "private, max-age=3600, immutable"),
        ("document", "no-store"),
    ],
)
def test_purpose_decides_caching(client, learner, purpose, expected_header):
    response = client.get(upload_photo(client, learner, purpose)["url"])

    assert response.headers["Cache-Control"] == expected_header


def test_pdf_is_served_unchanged(client, teacher):
    content = build_pdf()

    view = read_json(post_file(client, teacher, "lesson_note", content))

    assert client.get(view["url"]).content == content


def test_pdf_named_as_html_is_served_as_a_pdf(client, learner):
    view = read_json(post_file(client, learner, "document", build_pdf(), "diploma.html"))

    headers = client.get(view["url"]).headers

    assert headers["Content-Type"] == "application/pdf"
    assert headers["Content-Disposition"] == 'inline; filename="diploma.pdf"'
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_pdf_has_no_thumbnail(client, learner):
    view = upload_pdf(client, learner, "document")

    assert view["thumbnailUrl"] is None
    assert read_error(client.get(f"{view['url']}&variant=thumbnail")) == (404, "not_found")
