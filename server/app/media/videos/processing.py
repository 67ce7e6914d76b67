"""Validates and converts a video, and extracts its poster."""

import time
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from PIL import Image, ImageStat

from app.media.errors import CorruptFileError
from app.media.formats import MediaProperties, calculate_reduced_size
from app.media.models import MediaKind, MediaVariant
from app.media.photos import THUMBNAIL_PIXEL_COUNT, write_jpeg
from app.media.storage import translate_disk_full_error
from app.media.videos.conversion import write_mp4
from app.media.videos.filters import build_graph, filter_frame, read_geometry
from app.media.videos.sources import (
    CONVERSION_TIMEOUT_SECONDS,
    ensure_file_complete,
    open_container,
    read_frame,
    scan_packets,
    select_video_stream,
)

# Fractions of the duration. The poster is the first of these frames that is not black.
POSTER_POSITIONS = [1 / 3, 2 / 3, 0]
MAX_BLACK_LUMINANCE = 16


def convert_video(source: BinaryIO, output_path: Path, deadline: float) -> None:
    # Each pass opens the source again, because a seek to the start would skip hidden packets.
    with open_container(source) as container:
        ensure_file_complete(source, container)
        stream = select_video_stream(container)
        geometry = read_geometry(stream, read_frame(container, stream, 0, deadline))
    with open_container(source) as container:
        hidden_packet_counts = scan_packets(container, deadline)
    with open_container(source) as container:
        write_mp4(container, geometry, hidden_packet_counts, output_path, deadline)


def render_poster(stream: av.VideoStream, frame: av.VideoFrame) -> Image.Image:
    geometry = read_geometry(stream, frame)
    poster_size = calculate_reduced_size(geometry.display_size, THUMBNAIL_PIXEL_COUNT)
    graph = build_graph(stream, [*geometry.list_filters(poster_size), ("format", "rgb24")])
    poster: Image.Image = next(filter_frame(graph, frame)).to_image()
    return poster


def write_poster(container: InputContainer, poster_path: Path, deadline: float) -> MediaProperties:
    """Write a representative frame, and return the properties of the video as it is displayed."""
    stream = select_video_stream(container)
    duration_seconds = (container.duration or 0) / av.time_base
    for position in POSTER_POSITIONS:
        time_seconds = position * duration_seconds
        container.seek(round(time_seconds * av.time_base))
        frame = read_frame(container, stream, time_seconds, deadline)
        poster = render_poster(stream, frame)
        if ImageStat.Stat(poster.convert("L")).mean[0] > MAX_BLACK_LUMINANCE:
            break
    write_jpeg(poster, poster_path)
    width, height = read_geometry(stream, frame).display_size
    return MediaProperties(MediaKind.VIDEO, width, height, duration_seconds)


def process_video(source: BinaryIO, output_directory: Path) -> MediaProperties:
    deadline = time.monotonic() + CONVERSION_TIMEOUT_SECONDS
    video_path = output_directory / MediaVariant.FULL
    try:
        # FFmpeg reports a full disk as an FFmpegError too.
        with translate_disk_full_error():
            convert_video(source, video_path, deadline)
        with video_path.open("rb") as video_file, open_container(video_file) as container:
            return write_poster(container, output_directory / MediaVariant.THUMBNAIL, deadline)
    except av.FFmpegError as error:
        raise CorruptFileError("video is corrupt or truncated") from error
