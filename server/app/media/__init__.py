"""Uploaded photos, videos and PDFs."""
