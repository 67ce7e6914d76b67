"""One-time codes and sessions."""
