"""Sliding-window limits, shared by every instance through the database."""
