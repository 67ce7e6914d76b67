"""A teacher's weekly windows and date exceptions."""
