"""The users whose screens show a given user."""
