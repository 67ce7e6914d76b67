"""Blocks between users, which stop messages, calls and new requests both ways."""
