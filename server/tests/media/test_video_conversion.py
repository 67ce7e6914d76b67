from fractions import Fraction
from io import BytesIO

import av
import pytest
from av.video.reformatter import ColorPrimaries, ColorTrc
from PIL import Image

from tests.helpers import read_json
from tests.media.helpers import download_image, download_video, post_file, upload_video
from tests.media.samples import build_video, trim_by_edit_list

HLG_SETTINGS = {
    "pix_fmt": "yuv420p10le",
    "color_primaries": ColorPrimaries.BT2020,
    "color_trc": ColorTrc.ARIB_STD_B67,
}


def draw_white_top_left_corner(time_seconds):
    image = Image.new("RGB", (64, 48))
    image.paste("white", (0, 0, 32, 24))
    return image


def draw_fade_in(time_seconds):
    return Image.new("L", (64, 48), round(200 * min(time_seconds / 0.5, 1)))


def draw_long_black_intro(time_seconds):
    return Image.new("L", (64, 48), 0 if time_seconds < 1.5 else 200)


def find_white_area(image):
    return image.convert("L").point(lambda value: 255 * (value > 128)).getbbox()


def upload_trimmed_video(client, user, source_seconds, start_seconds, duration_seconds):
    source = build_video(source_seconds, encoder_settings={"max_b_frames": 0})
    content = trim_by_edit_list(source, start_seconds, duration_seconds)
    return read_json(post_file(client, user, "portfolio", content))


def open_ignoring_edit_list(client, view):
    return av.open(BytesIO(client.get(view["url"]).content), options={"ignore_editlist": "1"})


@pytest.mark.parametrize(
    ("codec", "audio_codec", "extension"),
    [
        ("h264", "pcm_s16le", "mov"),
        ("h264", "mp3", "mov"),
        ("h264", "libopus", "mp4"),
        ("h264", "aac", "mkv"),
        ("vp9", "libopus", "webm"),
        ("vp9", "aac", "mp4"),
        ("libsvtav1", "aac", "mp4"),
        ("mpeg4", "aac", "3gp"),
    ],
)
def test_video_is_served_as_h264_and_aac(client, teacher, codec, audio_codec, extension):
    view = upload_video(
        client, teacher, "portfolio", codec=codec, audio_codec=audio_codec, extension=extension
    )

    streams = download_video(client, view).streams
    assert {stream.codec.name: stream.duration * stream.time_base for stream in streams} == {
        "h264": pytest.approx(2, abs=0.25),
        "aac": pytest.approx(2, abs=0.25),
    }


def test_live_photo_without_a_file_type_box_keeps_its_sound(client, teacher):
    content = build_video(audio_codec="pcm_s16le", extension="mov").replace(b"ftyp", b"free")

    view = read_json(post_file(client, teacher, "portfolio", content))

    assert next(download_video(client, view).decode(audio=0)).samples > 0


@pytest.mark.parametrize("start_seconds", [0, 1, 1.8])
def test_trimmed_video_holds_only_the_kept_frames(client, teacher, start_seconds):
    view = upload_trimmed_video(client, teacher, 5, start_seconds, duration_seconds=3.2)

    assert len(list(open_ignoring_edit_list(client, view).decode(video=0))) == 16


def test_trimmed_video_holds_only_the_kept_sound(client, teacher):
    view = upload_trimmed_video(client, teacher, 5, start_seconds=1.8, duration_seconds=3.2)

    frames = open_ignoring_edit_list(client, view).decode(audio=0)
    assert sum(frame.samples / frame.rate for frame in frames) == pytest.approx(3.2, abs=0.2)


def test_duration_limit_applies_to_the_kept_part(client, teacher):
    view = upload_trimmed_video(client, teacher, 70, start_seconds=62, duration_seconds=3.2)

    assert view["durationSeconds"] == pytest.approx(3.2, abs=0.2)


@pytest.mark.parametrize(
    ("rotation", "is_mirrored", "expected_area"),
    [
        (-90, False, (24, 0, 48, 32)),
        (90, False, (0, 32, 24, 64)),
        (180, False, (32, 24, 64, 48)),
        (0, True, (32, 0, 64, 24)),
    ],
)
def test_transcoded_video_is_stored_upright(client, teacher, rotation, is_mirrored, expected_area):
    view = upload_video(
        client,
        teacher,
        "portfolio",
        codec="mpeg4",
        draw_frame=draw_white_top_left_corner,
        rotation=rotation,
        is_mirrored=is_mirrored,
    )

    frame = next(download_video(client, view).decode(video=0))
    assert (frame.rotation, find_white_area(frame.to_image())) == (0, expected_area)


def test_anamorphic_video_gets_square_pixels(client, teacher):
    encoder_settings = {"sample_aspect_ratio": Fraction(2)}

    view = upload_video(client, teacher, "portfolio", encoder_settings=encoder_settings)

    assert download_video(client, view).streams.video[0].width == view["width"] == 128


def test_10_bit_video_becomes_8_bit(client, teacher):
    view = upload_video(client, teacher, "portfolio", encoder_settings={"pix_fmt": "yuv420p10le"})

    assert download_video(client, view).streams.video[0].pix_fmt == "yuv420p"


# FFmpeg takes several seconds to compute its tone-mapping table.
@pytest.mark.integration
def test_hdr_video_becomes_8_bit_bt709(client, teacher):
    view = upload_video(client, teacher, "portfolio", encoder_settings=HLG_SETTINGS)

    stream = download_video(client, view).streams.video[0]
    assert (stream.pix_fmt, stream.color_trc) == ("yuv420p", ColorTrc.BT709)


def test_video_above_1080p_is_reduced_to_720p(client, teacher):
    frame = Image.new("RGB", (2560, 1440))

    view = upload_video(
        client, teacher, "portfolio", duration_seconds=0.2, draw_frame=lambda _: frame
    )

    assert (view["width"], view["height"]) == (1280, 720)


@pytest.mark.parametrize("draw_frame", [draw_fade_in, draw_long_black_intro])
def test_poster_skips_a_black_start(client, teacher, draw_frame):
    view = upload_video(client, teacher, "portfolio", duration_seconds=3, draw_frame=draw_frame)

    poster = download_image(client, view["thumbnailUrl"])
    assert poster.getpixel((0, 0)) == pytest.approx((200, 200, 200), abs=4)
