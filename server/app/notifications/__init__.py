"""The inbox, device tokens and pushes."""
