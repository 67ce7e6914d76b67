from io import BytesIO

import av
import pytest

from tests.media.helpers import download_image, download_video, upload_video
from tests.media.samples import build_video


@pytest.mark.parametrize("extension", ["mp4", "mov"])
def test_video_reports_its_size_and_duration(client, teacher, extension):
    view = upload_video(client, teacher, "portfolio", duration_seconds=2, extension=extension)

    assert (view["kind"], view["width"], view["height"]) == ("video", 64, 48)
    assert view["durationSeconds"] == 2


def test_poster_of_a_portrait_video_is_upright(client, teacher):
    view = upload_video(client, teacher, "portfolio", rotation=-90)

    assert download_image(client, view["thumbnailUrl"]).size == (48, 64)


def test_video_keeps_its_rotation(client, teacher):
    view = upload_video(client, teacher, "portfolio", rotation=-90)

    assert next(download_video(client, view).decode(video=0)).rotation == -90


def test_video_keeps_every_frame(client, teacher):
    view = upload_video(client, teacher, "portfolio", duration_seconds=2)

    assert len(list(download_video(client, view).decode(video=0))) == 10


def test_video_keeps_its_sound(client, teacher):
    view = upload_video(client, teacher, "portfolio")

    assert next(download_video(client, view).decode(audio=0)).sample_rate == 8000


def test_video_is_served_without_its_location(client, teacher):
    assert "location" in av.open(BytesIO(build_video())).metadata

    view = upload_video(client, teacher, "portfolio")

    assert "location" not in download_video(client, view).metadata


def test_index_precedes_the_packets_for_fast_start(client, teacher):
    content = client.get(upload_video(client, teacher, "portfolio")["url"]).content

    assert content.index(b"moov") < content.index(b"mdat")


def test_hevc_video_has_the_codec_tag_that_ios_plays(client, teacher):
    view = upload_video(client, teacher, "portfolio", codec="hevc")

    assert download_video(client, view).streams.video[0].codec_tag == "hvc1"


def test_recording_one_frame_over_60_seconds_is_accepted(client, teacher):
    view = upload_video(client, teacher, "portfolio", duration_seconds=60.2)

    assert view["durationSeconds"] == 60.2


def test_range_request_returns_part_of_the_video(client, learner):
    url = upload_video(client, learner, "chat")["url"]

    response = client.get(url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
