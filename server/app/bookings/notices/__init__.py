"""Notifications and reminders for the parties of a booking."""
