"""Teacher applications, their documents and their review by staff."""
