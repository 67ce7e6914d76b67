"""The production entry point: `uvicorn app.main:app`."""

from app.config import load_settings
from app.factory import create_app
from app.integrations.production import create_production_integrations
from app.logs import configure_json_logs

settings = load_settings()
configure_json_logs()
app = create_app(settings, create_production_integrations(settings))
