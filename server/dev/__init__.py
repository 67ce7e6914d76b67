"""The development entry point, its fakes and its seed data. Production runs without it."""
