"""The sample data of the development database."""
