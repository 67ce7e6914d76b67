"""The teachers that a learner has saved."""
