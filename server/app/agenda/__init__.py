"""A teacher's day and week, and the travel between their lessons."""
