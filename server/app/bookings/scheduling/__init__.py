"""Which start times are free for a teacher and a learner."""
