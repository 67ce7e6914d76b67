"""Reports on bookings, users, messages and reviews, and their resolution."""
