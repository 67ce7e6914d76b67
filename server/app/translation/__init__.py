"""Machine translation of users' text."""
