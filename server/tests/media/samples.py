"""Builds small photos, videos and PDFs in memory."""

import re
import struct
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from PIL import Image, ImageCms

VIDEO_LOCATION = "+13.7450+100.5350/"
FRAME_RATE = 5
SAMPLE_RATE = 8000
MOVIE_TIMESCALE = 1000


def build_image(size=(80, 60), image_format="JPEG", mode="RGB", color="teal", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def remove_png_chunk(content, chunk_type):
    """A chunk is a 4-byte length, a 4-byte type, data of that length and a 4-byte checksum."""
    before_type, _, after_type = content.partition(chunk_type)
    data_length = int.from_bytes(before_type[-4:])
    return before_type[:-4] + after_type[data_length + 4 :]


def build_heic():
    """HEIC and AVIF share their container, and differ in the brand."""
    return build_image(image_format="AVIF").replace(b"avif", b"heic")


def build_swapped_profile():
    """Return an ICC profile under which the red channel shows as blue, and the reverse."""
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return (
        srgb_profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")
    )


def build_pdf():
    return build_image(image_format="PDF")


def build_silent_frame(duration_seconds):
    frame = av.AudioFrame("s16", "mono", int(duration_seconds * SAMPLE_RATE))
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    return frame


def draw_teal_frame(time_seconds):
    return Image.new("RGB", (64, 48), "teal")


def build_video(
    duration_seconds=2,
    *,
    draw_frame=draw_teal_frame,
    rotation=0,
    is_mirrored=False,
    codec="h264",
    encoder_settings=None,
    audio_codec="aac",
    extension="mp4",
    **muxer_options,
):
    """Return a video with sound and a location tag."""
    width, height = draw_frame(0).size
    with TemporaryDirectory() as directory:
        path = Path(directory, f"video.{extension}")
        with av.open(str(path), "w", container_options=muxer_options) as container:
            container.metadata["location"] = VIDEO_LOCATION
            video = container.add_stream(
                codec, FRAME_RATE, width=width, height=height, **(encoder_settings or {})
            )
            video.set_display_rotation(rotation, hflip=is_mirrored)
            audio = container.add_stream(audio_codec, SAMPLE_RATE, layout="mono")

            for frame_index in range(round(duration_seconds * FRAME_RATE)):
                frame = av.VideoFrame.from_image(draw_frame(frame_index / FRAME_RATE))
                container.mux(video.encode(frame))
            container.mux(video.encode())
            container.mux(audio.encode(build_silent_frame(duration_seconds)))
            container.mux(audio.encode())
        return path.read_bytes()


def trim_by_edit_list(content, start_seconds, duration_seconds):
    """Trim as a phone's editor does: every packet stays, and each track's edit list changes."""
    trimmed_content = bytearray(content)
    for match in re.finditer(b"elst", content):
        [timescale] = struct.unpack_from(">I", content, content.index(b"mdhd", match.end()) + 16)
        # The first entry follows the version and the entry count.
        entry = (round(duration_seconds * MOVIE_TIMESCALE), round(start_seconds * timescale))
        struct.pack_into(">II", trimmed_content, match.end() + 8, *entry)
    return bytes(trimmed_content)
