"""Keeps an account in its owner's hands: changes of identifier, and the other sessions."""
