"""Usage: python -m tests.e2e_server --port N --preview-directory DIR [--keep-data]"""

import logging
import shutil
from pathlib import Path
from typing import Annotated

import structlog
import typer
import uvicorn

from app.factory import create_app
from dev.database import build_database_url
from dev.fakes import CodeLog
from dev.router import router as dev_router
from dev.settings import DATA_DIRECTORY
from tests.database import create_test_database, get_test_database_name
from tests.e2e_server.integrations import create_e2e_integrations
from tests.e2e_server.router import router as testing_router
from tests.settings import create_test_settings


def run_e2e_server(
    port: Annotated[int, typer.Option()],
    preview_directory: Annotated[Path, typer.Option(exists=True, file_okay=False)],
    keep_data: Annotated[bool, typer.Option(help="Reuse the last run's data.")] = False,
):
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.ERROR))
    storage_name = f"e2e_{port}"
    database_url = build_database_url(get_test_database_name(storage_name))
    settings = create_test_settings(database_url, DATA_DIRECTORY / storage_name)
    if not keep_data:
        create_test_database(storage_name)
        if settings.media_directory.exists():
            shutil.rmtree(settings.media_directory)

    code_log = CodeLog()
    app = create_app(settings, create_e2e_integrations(code_log))
    app.state.code_log = code_log
    app.include_router(dev_router)
    app.include_router(testing_router)
    app.frontend("/", directory=preview_directory, fallback="index.html")
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_e2e_server)
