"""A teacher's statements by month and year, read from the rows of their wallet."""
