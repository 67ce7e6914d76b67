"""Teacher search and the public teacher profile."""
