"""Writes the OpenAPI file without a running server or database."""

import json
import sys
from pathlib import Path
from unittest.mock import Mock

from pydantic import SecretStr

from app.config import Settings
from app.factory import create_app
from app.integrations.protocols import Integrations


def export_openapi(output_path: Path) -> None:
    # The schema depends on no setting or integration, and the engine connects lazily.
    settings = Settings.model_construct(database_url=SecretStr("mysql+pymysql://"))
    schema = create_app(settings, Mock(Integrations)).openapi()
    output_path.write_text(json.dumps(schema, indent=2) + "\n", newline="\n")


if __name__ == "__main__":
    export_openapi(Path(sys.argv[1]))
