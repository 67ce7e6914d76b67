"""Starts the development server: `python -m dev`."""

import os

import uvicorn

from dev.database import SERVER_DIRECTORY, prepare_database
from dev.reset import is_database_seeded, reset_dev_database
from dev.settings import DEV_DATABASE_NAME, create_dev_settings

# Every interface, so that a phone on the same network reaches the server.
DEFAULT_HOST = "0.0.0.0"
DEFAULT_PORT = 8000


def run_dev_server() -> None:
    # A new checkout can find the database of an earlier one, but not its media files.
    if is_database_seeded(DEV_DATABASE_NAME) and create_dev_settings().media_directory.exists():
        prepare_database(DEV_DATABASE_NAME)
    else:
        reset_dev_database()
    uvicorn.run(
        "dev.factory:create_dev_app",
        factory=True,
        host=os.environ.get("API_HOST", DEFAULT_HOST),
        port=int(os.environ.get("API_PORT", DEFAULT_PORT)),
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / "app"), str(SERVER_DIRECTORY / "dev")],
        access_log=False,
    )


if __name__ == "__main__":
    run_dev_server()
