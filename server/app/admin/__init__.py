"""Staff look-up of users and bookings, suspension, and queue sizes."""
