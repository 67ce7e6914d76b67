"""Protocols for external services, and their production implementations."""
