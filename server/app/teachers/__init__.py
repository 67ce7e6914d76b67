"""Teacher profiles, subjects and portfolios."""
