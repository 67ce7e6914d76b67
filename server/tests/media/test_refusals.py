import errno
from unittest.mock import Mock

import av
import pytest

from tests.helpers import read_error
from tests.media.helpers import list_stored_files, post_file
from tests.media.samples import build_heic, build_image, build_pdf, build_video

MEGABYTE = 1024 * 1024


def pad_content(content, size_bytes):
    return content.ljust(size_bytes, b"\0")


def build_fast_start_video():
    return build_video(movflags="+faststart")


def test_heic_named_as_jpeg_is_refused_with_the_accepted_formats(client, learner):
    response = post_file(client, learner, "document", build_heic(), "id.jpg")

    assert read_error(response) == (415, "unsupported_file_type")
    assert "JPEG, PNG, WebP, AVIF, GIF, PDF" in response.json()["message"]


@pytest.mark.parametrize("content", [b"", b"<svg/>", build_heic()], ids=["empty", "svg", "heic"])
def test_unknown_content_is_refused(client, learner, content):
    response = post_file(client, learner, "lesson_note", content, "photo.jpg")

    assert read_error(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize(
    ("purpose", "build_content"),
    [
        ("avatar", build_video),
        ("document", build_video),
        ("portfolio", build_pdf),
        ("chat", build_pdf),
    ],
)
def test_kind_outside_the_purpose_is_refused(client, learner, purpose, build_content):
    response = post_file(client, learner, purpose, build_content())

    assert read_error(response) == (415, "unsupported_file_type")


def test_video_in_another_container_is_refused(client, learner):
    response = post_file(client, learner, "chat", build_video(extension="ts"))

    assert read_error(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize(
    "build_content", [build_image, build_pdf, build_video, build_fast_start_video]
)
def test_truncated_file_is_refused(client, learner, build_content):
    response = post_file(client, learner, "lesson_note", build_content()[:-40])

    assert read_error(response) == (422, "corrupt_file")


def test_video_without_its_index_is_refused(client, learner):
    content, _, _ = build_video().partition(b"moov")

    assert read_error(post_file(client, learner, "chat", content)) == (422, "corrupt_file")


def test_pdf_with_a_newline_before_its_header_is_accepted(client, learner):
    assert post_file(client, learner, "lesson_note", b"\n" + build_pdf()).json()["kind"] == "pdf"


def test_photo_of_exactly_10_megabytes_is_accepted(client, learner):
    content = pad_content(build_image(), 10 * MEGABYTE)

    assert post_file(client, learner, "avatar", content).status_code == 200


@pytest.mark.parametrize(
    ("build_content", "max_megabytes"), [(build_image, 10), (build_pdf, 10), (build_video, 100)]
)
def test_file_one_byte_over_its_limit_is_refused(client, learner, build_content, max_megabytes):
    content = pad_content(build_content(), max_megabytes * MEGABYTE + 1)

    response = post_file(client, learner, "lesson_note", content)

    assert read_error(response) == (413, "file_too_large")
    assert f" {max_megabytes} MB" in response.json()["message"]


@pytest.mark.parametrize(
    ("image_format", "size", "max_megapixels"),
    [
        ("JPEG", (10_000, 5_001), 50),
        ("PNG", (8_000, 6_000), 16),
        ("WEBP", (4_000, 4_001), 16),
        ("PNG", (14_000, 14_000), 50),
    ],
)
def test_image_over_its_pixel_limit_is_refused(client, learner, image_format, size, max_megapixels):
    content = build_image(size, image_format, mode="1", color=0, method=0)

    response = post_file(client, learner, "chat", content)

    assert read_error(response) == (413, "too_many_pixels")
    assert f"{max_megapixels} megapixels" in response.json()["message"]


def test_video_of_61_seconds_is_refused(client, learner):
    response = post_file(client, learner, "chat", build_video(61))

    assert read_error(response) == (413, "video_too_long")


def test_refused_video_leaves_no_file(client, learner):
    post_file(client, learner, "chat", build_video(61))

    assert list_stored_files(client) == []


def test_full_disk_is_reported_and_leaves_no_file(client, learner, monkeypatch):
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("app.media.photos.write_jpeg", Mock(side_effect=error))

    response = post_file(client, learner, "chat", build_image())

    assert read_error(response) == (507, "storage_full")
    assert list_stored_files(client) == []


def test_full_disk_is_not_reported_as_a_corrupt_video(client, learner, monkeypatch):
    error = av.error.OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("app.media.videos.processing.write_mp4", Mock(side_effect=error))

    assert read_error(post_file(client, learner, "chat", build_video())) == (507, "storage_full")


def test_conversion_that_exceeds_its_timeout_is_refused(client, learner, monkeypatch):
    monkeypatch.setattr("app.media.videos.processing.CONVERSION_TIMEOUT_SECONDS", 0)

    response = post_file(client, learner, "chat", build_video())

    assert read_error(response) == (422, "video_conversion_timeout")


@pytest.mark.parametrize(
    ("build_content", "expected_status"), [(build_video, 503), (build_image, 200)]
)
def test_full_conversion_queue_refuses_only_videos(
    client, learner, monkeypatch, build_content, expected_status
):
    monkeypatch.setattr("app.media.uploads.MAX_QUEUED_VIDEOS", 0)

    assert post_file(client, learner, "chat", build_content()).status_code == expected_status
