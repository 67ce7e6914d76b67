"""Opens and validates a video, and reads its packets within a time limit."""

import os
import struct
import time
from collections import Counter
from collections.abc import Iterator, Sequence
from typing import Any, BinaryIO, TypeVar

import av
from av.container import InputContainer
from av.stream import Disposition, Stream

from app.media.errors import (
    CorruptFileError,
    UnsupportedFileTypeError,
    VideoConversionTimeoutError,
    VideoTooLongError,
)
from app.media.formats import MAX_MEGAPIXELS, PIXELS_PER_MEGAPIXEL, validate_pixel_count

MAX_DURATION_SECONDS = 60
# A camera that is set to stop at 60 s records a few frames more.
DURATION_TOLERANCE_SECONDS = 0.5
CONVERSION_TIMEOUT_SECONDS = 180
# MP4, MOV, 3GP, Matroska and WebM. Other demuxers, such as a playlist's, can open further files.
DEMUXER_NAMES = "mov,matroska"
# Limits the bytes that FFmpeg buffers and decodes to identify the streams.
PROBE_SIZE_BYTES = 1_000_000

# A box starts with its size and type. A size of 1 means that a 64-bit size follows.
BOX_HEADER = struct.Struct(">I4sQ")
MAX_BOXES_BEFORE_INDEX = 16

StreamT = TypeVar("StreamT", bound=Stream)


def open_container(source: BinaryIO, demuxer_names: str = DEMUXER_NAMES) -> InputContainer:
    source.seek(0)
    options = {"format_whitelist": demuxer_names, "probesize": str(PROBE_SIZE_BYTES)}
    return av.open(source, "r", container_options=options, metadata_errors="ignore")


def has_known_format(source: BinaryIO) -> bool:
    """FFmpeg raises `ArgumentError` for a format that it recognises but may not open."""
    try:
        open_container(source, demuxer_names="none").close()
    except av.FFmpegError as error:
        return isinstance(error, av.error.ArgumentError)
    return False


def is_video(source: BinaryIO) -> bool:
    if source.seek(0, os.SEEK_END) == 0:
        return False
    try:
        with open_container(source) as container:
            # The MP4 demuxer also reads HEIF still images.
            return "mif1" not in container.metadata.get("compatible_brands", "")
    except av.error.ArgumentError:
        return False
    except av.FFmpegError:
        # Unknown content and a damaged video raise the same error. Only the video has a format.
        return has_known_format(source)


def find_decodable_stream(streams: Sequence[StreamT]) -> StreamT:
    for stream in streams:
        # A stream that FFmpeg cannot decode has no codec context.
        if stream.codec_context and not stream.disposition & Disposition.attached_pic:
            return stream
    raise UnsupportedFileTypeError(f"none of {len(streams)} video or audio streams is decodable")


def select_video_stream(container: InputContainer) -> av.VideoStream:
    stream = find_decodable_stream(container.streams.video)
    validate_pixel_count((stream.width, stream.height), MAX_MEGAPIXELS)
    # A later frame can be larger than the header states.
    stream.codec_context.options = {"max_pixels": str(MAX_MEGAPIXELS * PIXELS_PER_MEGAPIXEL)}
    # Each decoder thread allocates buffers of its own.
    stream.thread_count = 1
    return stream


def select_audio_stream(container: InputContainer) -> av.AudioStream | None:
    return find_decodable_stream(container.streams.audio) if container.streams.audio else None


def is_mp4_or_mov(container: InputContainer) -> bool:
    return container.format.name.startswith("mov")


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


def ensure_file_complete(source: BinaryIO, container: InputContainer) -> None:
    # FFmpeg continues reading from the current position.
    position = source.tell()
    size_bytes = source.seek(0, os.SEEK_END)
    if is_mp4_or_mov(container):
        ensure_index_complete(source, size_bytes)
    for stream in (*container.streams.video, *container.streams.audio):
        ensure_packets_complete(stream, size_bytes)
    source.seek(position)


def read_packets(
    container: InputContainer, streams: Sequence[Stream], deadline: float
) -> Iterator["av.Packet[Any]"]:
    """Each stream ends with an empty flush packet. `deadline` is a `time.monotonic` value."""
    for packet in container.demux(list(streams)):
        if time.monotonic() > deadline:
            raise VideoConversionTimeoutError(f"video exceeds {CONVERSION_TIMEOUT_SECONDS=}")
        yield packet


def scan_packets(container: InputContainer, deadline: float) -> Counter[int]:
    """Check the played duration, and count by stream index the packets that an edit list hides.

    The header is not trusted: it may state a false duration, or none.
    """
    hidden_packet_counts: Counter[int] = Counter()
    streams = (*container.streams.video, *container.streams.audio)
    for packet in read_packets(container, streams, deadline):
        if packet.is_discard:
            hidden_packet_counts[packet.stream.index] += 1
        elif packet.pts is not None:
            end_seconds = float((packet.pts + (packet.duration or 0)) * packet.time_base)
            if end_seconds >= MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
                raise VideoTooLongError(f"{end_seconds=:.1f} exceeds {MAX_DURATION_SECONDS} s")
    return hidden_packet_counts


def read_frame(
    container: InputContainer, stream: av.VideoStream, time_seconds: float, deadline: float
) -> av.VideoFrame:
    """Decode from the current position up to the frame at `time_seconds`, or to the last one."""
    last_frame: av.VideoFrame | None = None
    for packet in read_packets(container, [stream], deadline):
        for last_frame in stream.decode(packet):
            if (last_frame.time or 0) >= time_seconds:
                return last_frame
    if last_frame is None:
        raise CorruptFileError("video has no decodable frame")
    return last_frame
