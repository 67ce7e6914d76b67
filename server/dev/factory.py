"""Builds the application with the development integrations and routes."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.clock import SystemClock
from app.factory import create_app
from dev.fakes import CodeLog, create_dev_integrations
from dev.router import router
from dev.settings import create_dev_settings
from dev.simulator import run_simulator

# 127.0.0.0/8, 10.0.0.0/8, 192.168.0.0/16 and 172.16.0.0/12.
PRIVATE_ADDRESS_PATTERN = r"(127|10|192\.168|172\.(1[6-9]|2[0-9]|3[01]))(\.[0-9]+)+"
# The preview on this computer or on the local network.
PREVIEW_ORIGIN_PATTERN = rf"http://(localhost|{PRIVATE_ADDRESS_PATTERN}):[0-9]+"


def create_dev_app() -> FastAPI:
    code_log = CodeLog()
    app = create_app(create_dev_settings(), create_dev_integrations(SystemClock(), code_log))
    app.state.code_log = code_log
    app.include_router(router)
    app.include_router(APIRouter(lifespan=run_simulator))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
