"""The append-only record of every movement of money."""
