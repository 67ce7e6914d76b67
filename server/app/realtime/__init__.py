"""The event bus and the base classes of socket frames."""
