"""Balances, transaction lists, withdrawals and reconciliation."""
