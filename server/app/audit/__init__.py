"""The record of every staff decision."""
