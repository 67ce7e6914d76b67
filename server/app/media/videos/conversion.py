"""Writes the served MP4. A stream that phones play is copied, and any other is transcoded."""

from collections import Counter
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from av.container import InputContainer, OutputContainer
from av.filter import Graph
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from app.media.formats import calculate_reduced_size
from app.media.videos.filters import (
    Filter,
    Geometry,
    build_graph,
    filter_frame,
    get_pixel_aspect_ratio,
)
from app.media.videos.sources import (
    is_mp4_or_mov,
    read_packets,
    select_audio_stream,
    select_video_stream,
)

# The hardware decoder of a cheap Android phone stops at 8-bit 4:2:0 in 1080p.
PLAYABLE_VIDEO_CODECS = ["h264", "hevc"]
PLAYABLE_PIXEL_FORMATS = ["yuv420p", "yuvj420p"]
MAX_PLAYABLE_PIXEL_COUNT = 1920 * 1088
# Every AAC encoder starts with a few packets that the edit list hides.
MAX_AAC_PRIMING_PACKETS = 3

TRANSCODED_PIXEL_COUNT = 1280 * 720
MAX_FRAME_RATE = Fraction(30)
H264_OPTIONS = {"preset": "veryfast", "crf": "22", "maxrate": "5M", "bufsize": "10M"}
HDR_TRANSFER_FUNCTIONS = [ColorTrc.SMPTE2084, ColorTrc.ARIB_STD_B67]
BT709_MATRIX_OPTIONS = "out_color_matrix=bt709:out_range=tv"
TONE_MAPPING_OPTIONS = "out_primaries=bt709:out_transfer=bt709:intent=perceptual"
SAMPLE_RATE = 48_000
AAC_BIT_RATE_PER_CHANNEL = 96_000


@dataclass(frozen=True)
class OutputTrack:
    stream: av.VideoStream | av.AudioStream
    # Prepares the decoded frames for the encoder. None copies the packets instead.
    graph: Graph | None = None


def is_playable_video(stream: av.VideoStream, geometry: Geometry) -> bool:
    return (
        stream.codec_context.name in PLAYABLE_VIDEO_CODECS
        and stream.pix_fmt in PLAYABLE_PIXEL_FORMATS
        and stream.width * stream.height <= MAX_PLAYABLE_PIXEL_COUNT
        # Every player applies a rotation, but not a reflection or a container's aspect ratio.
        and not geometry.is_mirrored
        and get_pixel_aspect_ratio(stream) == 1
    )


def add_copied_track(
    output: OutputContainer, stream: av.VideoStream | av.AudioStream
) -> OutputTrack:
    output_stream = output.add_stream_from_template(stream, opaque=True)
    if stream.codec_context.name == "hevc":
        # iOS does not play HEVC under FFmpeg's default tag, hev1.
        output_stream.codec_context.codec_tag = "hvc1"
    return OutputTrack(output_stream)


def configure_colors(stream: av.VideoStream, encoder: av.VideoCodecContext) -> Filter:
    """Set the colour space of `encoder`, and return the filter that converts `stream` to it."""
    encoder.colorspace = Colorspace.ITU709
    encoder.color_range = ColorRange.MPEG
    if stream.color_trc in HDR_TRANSFER_FUNCTIONS:
        encoder.color_primaries = ColorPrimaries.BT709
        encoder.color_trc = ColorTrc.BT709
        return ("scale", f"{BT709_MATRIX_OPTIONS}:{TONE_MAPPING_OPTIONS}")
    encoder.color_primaries = stream.color_primaries
    encoder.color_trc = stream.color_trc
    return ("scale", BT709_MATRIX_OPTIONS)


def add_h264_track(
    output: OutputContainer, stream: av.VideoStream, geometry: Geometry
) -> OutputTrack:
    frame_rate = min(stream.guessed_rate or MAX_FRAME_RATE, MAX_FRAME_RATE)
    reduced_size = calculate_reduced_size(geometry.display_size, TRANSCODED_PIXEL_COUNT)
    # 4:2:0 chroma needs even dimensions.
    width, height = (length + length % 2 for length in reduced_size)

    output_stream = output.add_stream("h264", frame_rate, H264_OPTIONS, width=width, height=height)
    output_stream.thread_count = 1
    filters = [
        ("fps", f"{frame_rate}:eof_action=pass"),
        *geometry.list_filters((width, height)),
        configure_colors(stream, output_stream.codec_context),
        ("format", "yuv420p"),
        ("setsar", "1"),
    ]
    return OutputTrack(output_stream, build_graph(stream, filters))


def add_aac_track(output: OutputContainer, stream: av.AudioStream) -> OutputTrack:
    layout = "mono" if stream.channels == 1 else "stereo"
    output_stream = output.add_stream("aac", SAMPLE_RATE, layout=layout)
    output_stream.bit_rate = AAC_BIT_RATE_PER_CHANNEL * output_stream.channels
    filters = [
        # Fills gaps and trims overlaps, so that the sound stays in step after each cut.
        ("aresample", "async=1:first_pts=0"),
        ("aformat", f"sample_fmts=fltp:sample_rates={SAMPLE_RATE}:channel_layouts={layout}"),
    ]
    return OutputTrack(output_stream, build_graph(stream, filters))


def add_tracks(
    output: OutputContainer,
    container: InputContainer,
    geometry: Geometry,
    hidden_packet_counts: Counter[int],
) -> dict[int, OutputTrack]:
    """Return the tracks by input stream index. Data streams are omitted: they can hold GPS tracks.

    A trimmed stream is transcoded, because a copy would publish the packets that the user cut off.
    """
    video = select_video_stream(container)
    # Matroska stores no decoding timestamps, which a copy into MP4 needs.
    is_copyable = is_mp4_or_mov(container) and hidden_packet_counts[video.index] == 0
    if is_copyable and is_playable_video(video, geometry):
        tracks = {video.index: add_copied_track(output, video)}
    else:
        tracks = {video.index: add_h264_track(output, video, geometry)}

    if audio := select_audio_stream(container):
        is_trimmed = hidden_packet_counts[audio.index] > MAX_AAC_PRIMING_PACKETS
        if is_copyable and not is_trimmed and audio.codec_context.name == "aac":
            tracks[audio.index] = add_copied_track(output, audio)
        else:
            tracks[audio.index] = add_aac_track(output, audio)
    return tracks


def write_packet(output: OutputContainer, track: OutputTrack, packet: "av.Packet[Any]") -> None:
    is_flush_packet = packet.size == 0 and packet.pts is None
    if track.graph is None:
        if not is_flush_packet:
            packet.stream = track.stream
            output.mux(packet)
        return

    frames = [*packet.decode(), None] if is_flush_packet else packet.decode()
    for frame in frames:
        for filtered_frame in filter_frame(track.graph, frame):
            output.mux(track.stream.encode(filtered_frame))
    if is_flush_packet:
        output.mux(track.stream.encode(None))


def write_mp4(
    container: InputContainer,
    geometry: Geometry,
    hidden_packet_counts: Counter[int],
    output_path: Path,
    deadline: float,
) -> None:
    with (
        # Given a path, PyAV leaks the file descriptor when it cannot write the header.
        output_path.open("wb") as output_file,
        av.open(output_file, "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        tracks = add_tracks(output, container, geometry, hidden_packet_counts)
        input_streams = [container.streams[index] for index in tracks]
        for packet in read_packets(container, input_streams, deadline):
            write_packet(output, tracks[packet.stream.index], packet)
