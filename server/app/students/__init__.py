"""A teacher's students. Each is a learner profile, or an account that booked without one."""
