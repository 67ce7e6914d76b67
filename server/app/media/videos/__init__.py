"""Converts a video to a fast-start MP4 that every phone plays and that holds no metadata."""
