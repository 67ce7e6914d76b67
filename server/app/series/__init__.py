"""Views of regular lessons, which combine bookings with their notes."""
