"""Remuxes a video into a fast-start MP4 that holds no metadata, and extracts its poster."""

import math
import os
import struct
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from av.stream import Stream

from app.media.errors import CorruptFileError, UnsupportedFileTypeError, VideoTooLongError
from app.media.formats import MediaProperties, validate_pixel_count
from app.media.models import MediaKind, MediaVariant
from app.media.photos import THUMBNAIL_BOUNDS, write_thumbnail
from app.media.storage import translate_disk_full_error

MAX_DURATION_SECONDS = 60
# A camera that is set to stop at 60 s records a few frames more.
DURATION_TOLERANCE_SECONDS = 0.5
VIDEO_CODECS = ["h264", "hevc", "mpeg4", "vp9", "av1"]
AUDIO_CODECS = ["aac", "mp3", "opus"]
# Limits the bytes that FFmpeg buffers and decodes to identify the streams.
PROBE_OPTIONS = {"probesize": "1000000"}

# A box starts with its size and type. A size of 1 means that a 64-bit size follows.
BOX_HEADER = struct.Struct(">I4sQ")
MAX_BOXES_BEFORE_INDEX = 16


def find_stream(streams: tuple[Stream, ...], codec_names: list[str]) -> Stream:
    for stream in streams:
        # A stream that FFmpeg cannot decode has no codec context.
        if stream.codec_context and stream.codec_context.codec.canonical_name in codec_names:
            return stream
    raise UnsupportedFileTypeError(f"MP4 or MOV has no stream in {', '.join(codec_names)}")


def select_streams(container: InputContainer) -> list[Stream]:
    """Return one video stream and any sound. Data streams are omitted: they can hold GPS tracks."""
    streams = [find_stream(container.streams.video, VIDEO_CODECS)]
    if container.streams.audio:
        streams.append(find_stream(container.streams.audio, AUDIO_CODECS))
    return streams


def ensure_index_complete(source: BinaryIO, size_bytes: int) -> None:
    """FFmpeg accepts a truncated moov box, and silently omits the streams that it lacks."""
    offset = 0
    for _ in range(MAX_BOXES_BEFORE_INDEX):
        if offset + BOX_HEADER.size > size_bytes:
            break
        source.seek(offset)
        box_size, box_type, extended_size = BOX_HEADER.unpack(source.read(BOX_HEADER.size))
        offset += extended_size if box_size == 1 else box_size
        if box_type == b"moov" and offset <= size_bytes:
            return
    raise CorruptFileError("video is corrupt or truncated: it has no complete moov box")


def ensure_packets_complete(stream: Stream, size_bytes: int) -> None:
    """FFmpeg treats packets that are indexed but missing as the regular end of the file."""
    if any(entry.pos + entry.size > size_bytes for entry in stream.index_entries):
        raise CorruptFileError(f"video is truncated at {size_bytes=}")


def remux_video(source: BinaryIO, output_path: Path) -> None:
    size_bytes = source.seek(0, os.SEEK_END)
    ensure_index_complete(source, size_bytes)
    source.seek(0)
    # The fixed input format stops FFmpeg from opening a playlist that refers to other files.
    with (
        av.open(
            source, "r", format="mov", options=PROBE_OPTIONS, metadata_errors="ignore"
        ) as container,
        # Given a path, PyAV leaks the file descriptor when it cannot write the header.
        output_path.open("wb") as output_file,
        av.open(output_file, "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        streams = select_streams(container)
        output_streams = {}
        for stream in streams:
            ensure_packets_complete(stream, size_bytes)
            output_stream = output.add_stream_from_template(stream, opaque=True)
            if stream.codec_context.name == "hevc":
                # iOS does not play HEVC under FFmpeg's default tag, hev1.
                output_stream.codec_context.codec_tag = "hvc1"
            output_streams[stream.index] = output_stream

        for packet in container.demux(streams):
            # The demuxer ends each stream with an empty flush packet.
            if packet.dts is not None:
                packet.stream = output_streams[packet.stream.index]
                output.mux(packet)


def write_poster(frame: av.VideoFrame, output_directory: Path) -> None:
    # FFmpeg does the scaling, because a full-size RGB copy of a 4K frame occupies 33 MB.
    scale = min(max(THUMBNAIL_BOUNDS) / max(frame.width, frame.height), 1)
    # PyAV declares no types for `to_image`.
    image = frame.to_image(  # type: ignore[no-untyped-call]
        width=math.ceil(frame.width * scale), height=math.ceil(frame.height * scale)
    )
    write_thumbnail(image.rotate(frame.rotation, expand=True), output_directory)


def inspect_video(video_path: Path, output_directory: Path) -> MediaProperties:
    """Check the limits, and write the upright poster to `output_directory`."""
    with av.open(str(video_path), "r", format="mov", options=PROBE_OPTIONS) as container:
        duration_seconds = (container.duration or 0) / av.time_base
        if duration_seconds >= MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
            raise VideoTooLongError(f"{duration_seconds=:.1f} exceeds {MAX_DURATION_SECONDS} s")
        stream = container.streams.best("video")
        if not isinstance(stream, av.VideoStream):
            raise CorruptFileError("video has no frames")
        validate_pixel_count(stream.width, stream.height)

        # Each decoder thread allocates buffers of its own.
        stream.thread_count = 1
        frame = next(container.decode(stream), None)
        if frame is None:
            raise CorruptFileError("video has no decodable frame")
    write_poster(frame, output_directory)
    if frame.rotation in (-90, 90):
        return MediaProperties(MediaKind.VIDEO, frame.height, frame.width, duration_seconds)
    return MediaProperties(MediaKind.VIDEO, frame.width, frame.height, duration_seconds)


def process_video(source: BinaryIO, output_directory: Path) -> MediaProperties:
    video_path = output_directory / MediaVariant.FULL
    try:
        # FFmpeg reports a full disk as an FFmpegError too.
        with translate_disk_full_error():
            remux_video(source, video_path)
        # The output is measured, because the header of the source may state a false duration.
        return inspect_video(video_path, output_directory)
    except av.FFmpegError as error:
        raise CorruptFileError("video is corrupt or truncated") from error
