"""A learner's request, from its quote to the teacher's answer."""
