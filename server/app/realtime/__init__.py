"""The event bus, the base classes of socket frames, and the data versions that keep apps current.

A transaction that writes gives each affected user a new version of each resource that it wrote.
An app receives versions at once in `data.changed`, and all of them again in `auth.ok` and in the
periodic `data.versions`. It refetches the resources whose version differs from the one it holds,
so a lost event is repaired, and a reconnection without a change costs no request.
"""
