"""The server that Playwright starts, with routes that arrange data, time and payments."""
