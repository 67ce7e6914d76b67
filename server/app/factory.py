"""Builds the application from the settings and integrations that an entry point passes in."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.body_limits import JsonBodyLimitMiddleware
from app.cache_control import NoStoreMiddleware
from app.config import Settings
from app.error_handlers import ErrorResponse, register_error_handlers
from app.gateway.router import frame_schema_router
from app.integrations.protocols import Integrations
from app.jobs import start_scheduler
from app.load_shedding import LoadSheddingMiddleware
from app.logs import RequestLogMiddleware
from app.media.router import UPLOAD_PATH
from app.metrics import serve_metrics
from app.registry import PERIODIC_JOBS, ROUTERS
from app.runtime import Runtime
from app.search.indexing import register_search_indexing


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    async with runtime.event_bus.open_connection():
        scheduler = start_scheduler(runtime, PERIODIC_JOBS)
        with serve_metrics(runtime.settings.metrics_port):
            yield
        scheduler.shutdown()
        await runtime.release_resources()


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    register_search_indexing()
    app = FastAPI(
        title="Jangwa",
        version="1.1.0",
        lifespan=lifespan,
        webhooks=frame_schema_router,
        responses={"4XX": {"model": ErrorResponse}},
        # The handler's name becomes the name of the app's generated client function.
        generate_unique_id_function=lambda route: route.name,
        # Both pages load their scripts from a hosted CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.runtime = Runtime(settings, integrations)
    app.add_middleware(JsonBodyLimitMiddleware, upload_path=UPLOAD_PATH)
    app.add_middleware(LoadSheddingMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
