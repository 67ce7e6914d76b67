"""Usage: python -m tests.e2e_server --port N --preview-directory DIR [--keep-data]"""

import logging
from pathlib import Path
from typing import Annotated

import structlog
import typer
import uvicorn

from app.factory import create_app
from dev.fakes import CodeLog
from dev.router import router as dev_router
from tests.e2e_server.integrations import create_e2e_integrations
from tests.e2e_server.router import router as testing_router
from tests.e2e_server.storage import SeedSnapshot, create_storage, get_storage_settings


def run_e2e_server(
    port: Annotated[int, typer.Option()],
    preview_directory: Annotated[Path, typer.Option(exists=True, file_okay=False)],
    keep_data: Annotated[bool, typer.Option(help="Reuse the last run's data.")] = False,
):
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.ERROR))
    storage_name = f"e2e_{port}"
    settings = get_storage_settings(storage_name) if keep_data else create_storage(storage_name)
    code_log = CodeLog()

    app = create_app(settings, create_e2e_integrations(code_log))
    app.state.code_log = code_log
    app.state.seed_snapshot = SeedSnapshot(f"{storage_name}_seed")
    app.include_router(dev_router)
    app.include_router(testing_router)
    app.frontend("/", directory=preview_directory, fallback="index.html")
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_e2e_server)
