"""A teacher's earnings totals and chart."""
