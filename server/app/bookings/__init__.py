"""Free slots, and the booking process from request to completion."""
