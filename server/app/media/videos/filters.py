"""The FFmpeg filters that turn decoded frames into the picture that a player shows."""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from fractions import Fraction
from typing import Any

import av
from av.filter import Graph

from app.media.formats import Size

# A filter's name and its arguments.
Filter = tuple[str, str]

IDENTITY_MATRIX = (1, 0, 0, 0, 1)


@dataclass(frozen=True)
class Geometry:
    """How a player stretches and turns the stored frames."""

    display_size: Size
    is_transposed: bool
    flip_filter_names: list[str]

    @property
    def is_mirrored(self) -> bool:
        # A transposition and a flip are reflections, and two reflections make a rotation.
        return (self.is_transposed + len(self.flip_filter_names)) % 2 == 1

    def list_filters(self, output_size: Size) -> list[Filter]:
        width, height = output_size
        flip_filters = [(name, "") for name in self.flip_filter_names]
        if self.is_transposed:
            return [("scale", f"{height}:{width}"), ("transpose", "cclock_flip"), *flip_filters]
        return [("scale", f"{width}:{height}"), *flip_filters]


def get_pixel_aspect_ratio(stream: av.VideoStream) -> Fraction:
    return stream.sample_aspect_ratio or Fraction(1)


def read_geometry(stream: av.VideoStream, frame: av.VideoFrame) -> Geometry:
    # PyAV declares no type for this entry.
    side_data: Any = frame.side_data.get("DISPLAYMATRIX")
    matrix = memoryview(bytes(side_data)).cast("i") if side_data else IDENTITY_MATRIX
    # The matrix maps the stored point (x, y) to (x * xx + y * yx, x * xy + y * yy).
    xx, xy, _, yx, yy = matrix[:5]
    is_transposed = abs(xy) > abs(xx)
    factor_by_flip = {"hflip": yx, "vflip": xy} if is_transposed else {"hflip": xx, "vflip": yy}
    width = max(round(frame.width * get_pixel_aspect_ratio(stream)), 1)
    return Geometry(
        display_size=(frame.height, width) if is_transposed else (width, frame.height),
        is_transposed=is_transposed,
        flip_filter_names=[name for name, factor in factor_by_flip.items() if factor < 0],
    )


def build_graph(stream: av.VideoStream | av.AudioStream, filters: list[Filter]) -> Graph:
    graph = Graph()
    graph.threads = 1
    if isinstance(stream, av.VideoStream):
        # `Graph.add_buffer` omits the colour space and range.
        source = graph.add(
            "buffer",
            video_size=f"{stream.width}x{stream.height}",
            pix_fmt=str(stream.pix_fmt),
            time_base=str(stream.time_base),
            colorspace=str(stream.colorspace),
            range=str(stream.color_range),
        )
        sink = graph.add("buffersink")
    else:
        source = graph.add_abuffer(template=stream)
        sink = graph.add("abuffersink")
    graph.link_nodes(source, *(graph.add(*definition) for definition in filters), sink).configure()
    return graph


def filter_frame(graph: Graph, frame: av.VideoFrame | av.AudioFrame | None) -> Iterator[Any]:
    """Yield the frames that `graph` outputs for `frame`. None flushes the graph."""
    graph.push(frame)
    # The graph signals with these errors that it needs more input, or has ended.
    with suppress(av.error.BlockingIOError, av.error.EOFError):
        while True:
            yield graph.pull()
