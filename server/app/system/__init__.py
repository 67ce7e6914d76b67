"""The health check and the server's public configuration."""
