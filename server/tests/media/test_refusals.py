import errno
from io import BytesIO
from unittest.mock import Mock

import av
import psutil
import pytest

from app.media.errors import CorruptFileError
from app.media.videos import process_video
from tests.helpers import read_error
from tests.media.helpers import list_stored_files, post_file
from tests.media.samples import HEIC_CONTENT, build_image, build_pdf, build_video

MEGABYTE = 1024 * 1024


def pad_content(content, size_bytes):
    return content.ljust(size_bytes, b"\0")


def build_fast_start_video():
    return build_video(movflags="+faststart")


def test_heic_named_as_jpeg_is_refused_with_the_accepted_formats(client, learner):
    response = post_file(client, learner, "document", HEIC_CONTENT, "id.jpg")

    assert read_error(response) == (415, "unsupported_file_type")
    assert "JPEG, PNG, WebP, PDF" in response.json()["message"]


@pytest.mark.parametrize("content", [b"", b"<svg/>", HEIC_CONTENT], ids=["empty", "svg", "heic"])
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


def test_video_codec_that_phones_cannot_play_is_refused(client, learner):
    response = post_file(client, learner, "chat", build_video(codec="mpeg2video"))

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


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_over_50_megapixels_is_refused(client, learner, size):
    content = build_image(size, "PNG", mode="1", color=0)

    assert read_error(post_file(client, learner, "chat", content)) == (413, "too_many_pixels")


def test_video_of_61_seconds_is_refused(client, learner):
    response = post_file(client, learner, "chat", build_video(61))

    assert read_error(response) == (413, "video_too_long")


def test_refusal_after_remuxing_leaves_no_file(client, learner):
    post_file(client, learner, "chat", build_video(61))

    assert list_stored_files(client) == []


def test_full_disk_is_reported_and_leaves_no_file(client, learner, monkeypatch):
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("app.media.photos.write_thumbnail", Mock(side_effect=error))

    response = post_file(client, learner, "chat", build_image())

    assert read_error(response) == (507, "storage_full")
    assert list_stored_files(client) == []


def test_full_disk_is_not_reported_as_a_corrupt_video(client, learner, monkeypatch):
    error = av.error.OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("app.media.videos.remux_video", Mock(side_effect=error))

    assert read_error(post_file(client, learner, "chat", build_video())) == (507, "storage_full")


def test_video_whose_header_cannot_be_written_leaks_no_file_descriptor(tmp_path):
    # The MP4 muxer refuses MP3 at the sample's 8 kHz.
    source = BytesIO(build_video(audio_codec="mp3", extension="mov"))

    with pytest.raises(CorruptFileError):
        process_video(source, tmp_path)

    assert str(tmp_path / "full") not in [file.path for file in psutil.Process().open_files()]
