"""What staff see and do across domains: queues, look-up, reports, suspension and their log."""
