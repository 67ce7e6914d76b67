"""The caller's own account: profile, avatar, data export and deletion."""
