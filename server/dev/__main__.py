"""Starts the development server: `python -m dev`."""

import os

import uvicorn

from dev.database import SERVER_DIRECTORY, prepare_database
from dev.reset import is_database_seeded, reset_dev_database
from dev.settings import DEV_DATABASE_NAME, get_api_port

# Every interface, so that a phone on the same network reaches the server.
DEFAULT_HOST = "0.0.0.0"


def run_dev_server() -> None:
    if is_database_seeded(DEV_DATABASE_NAME):
        prepare_database(DEV_DATABASE_NAME)
    else:
        reset_dev_database()
    uvicorn.run(
        "dev.factory:create_dev_app",
        factory=True,
        host=os.environ.get("API_HOST", DEFAULT_HOST),
        port=get_api_port(),
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / "app"), str(SERVER_DIRECTORY / "dev")],
        access_log=False,
    )


if __name__ == "__main__":
    run_dev_server()
