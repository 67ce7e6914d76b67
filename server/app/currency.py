"""Every amount is an integer number of satang."""

SATANG_PER_BAHT = 100
