"""Prices, the amount due, and escrow."""
