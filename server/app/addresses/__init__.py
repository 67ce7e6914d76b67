"""A learner's saved lesson addresses."""
