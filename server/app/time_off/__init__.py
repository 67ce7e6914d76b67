"""Changes to a teacher's hours, and what happens to the lessons that they cover."""
