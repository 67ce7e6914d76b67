"""The user table and its locks."""
