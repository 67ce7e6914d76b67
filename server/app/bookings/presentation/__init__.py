"""Builds the responses that show bookings."""
