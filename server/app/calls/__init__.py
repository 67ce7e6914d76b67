"""Signalling of voice and video calls."""
