"""A teacher's notes on a lesson."""
