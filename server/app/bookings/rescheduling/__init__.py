"""Proposals to move a lesson, and the moves themselves."""
