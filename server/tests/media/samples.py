"""Builds small photos, videos and PDFs in memory."""

from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from PIL import Image

HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(64)
VIDEO_LOCATION = "+13.7450+100.5350/"
FRAME_RATE = 5
SAMPLE_RATE = 8000


def build_image(size=(80, 60), image_format="JPEG", mode="RGB", color="teal", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def remove_png_chunk(content, chunk_type):
    """A chunk is a 4-byte length, a 4-byte type, data of that length and a 4-byte checksum."""
    before_type, _, after_type = content.partition(chunk_type)
    data_length = int.from_bytes(before_type[-4:])
    return before_type[:-4] + after_type[data_length + 4 :]


def build_pdf():
    return build_image(image_format="PDF")


def build_silent_frame(duration_seconds):
    frame = av.AudioFrame("s16", "mono", int(duration_seconds * SAMPLE_RATE))
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    return frame


def build_video(
    duration_seconds=2,
    *,
    rotation=0,
    codec="h264",
    audio_codec="aac",
    extension="mp4",
    **muxer_options,
):
    """Return a 64 by 48 video with sound and a location tag."""
    with TemporaryDirectory() as directory:
        path = Path(directory, f"video.{extension}")
        with av.open(str(path), "w", container_options=muxer_options) as container:
            container.metadata["location"] = VIDEO_LOCATION
            video = container.add_stream(codec, FRAME_RATE, width=64, height=48)
            video.set_display_rotation(rotation)
            audio = container.add_stream(audio_codec, SAMPLE_RATE, layout="mono")

            for _ in range(round(duration_seconds * FRAME_RATE)):
                frame = av.VideoFrame.from_image(Image.new("RGB", (64, 48), "teal"))
                container.mux(video.encode(frame))
            container.mux(video.encode())
            container.mux(audio.encode(build_silent_frame(duration_seconds)))
            container.mux(audio.encode())
        return path.read_bytes()
