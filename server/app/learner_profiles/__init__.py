"""The people for whom a user books lessons, such as their children. They are not accounts."""
