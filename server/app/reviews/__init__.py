"""Reviews of completed lessons."""
