"""The page that a teacher can publish on the web."""
