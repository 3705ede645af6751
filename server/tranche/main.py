"""The API process: `uvicorn --factory tranche.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from celery import Celery
from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tranche.activity.router import router as activity_router
from tranche.assistant.router import router as assistant_router
from tranche.assistant.streaming import ANSWER_STORED_EVENT, expand_answer_event
from tranche.auth.router import router as auth_router
from tranche.brokers.router import router as brokers_router
from tranche.core.body_limit import MEGABYTE, BodyLimitMiddleware
from tranche.core.database import Database
from tranche.core.dependencies import get_sign_in_id
from tranche.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from tranche.core.garbage_collection import tune_garbage_collector
from tranche.core.health import check_database
from tranche.core.health import router as health_router
from tranche.core.logs import configure_logging
from tranche.core.request_log import RequestLogMiddleware
from tranche.core.resources import Resources
from tranche.core.settings import Settings, load_settings
from tranche.core.storage import open_storage
from tranche.core.task_queue import create_task_queue
from tranche.deals.router import router as deals_router
from tranche.documents.router import router as documents_router
from tranche.funding.router import router as funding_router
from tranche.inbox.router import router as inbox_router
from tranche.inbox.summary import summarize_deal_threads
from tranche.notifications.router import router as notifications_router
from tranche.offers.router import router as offers_router
from tranche.realtime.middleware import SocketMiddleware
from tranche.realtime.server import EventExpander, RealtimeServer
from tranche.underwriting.router import router as underwriting_router
from tranche.workspaces.router import router as workspaces_router

AUTHENTICATED_ROUTERS = (
    deals_router,
    workspaces_router,
    brokers_router,
    underwriting_router,
    documents_router,
    offers_router,
    activity_router,
    inbox_router,
    funding_router,
    notifications_router,
    assistant_router,
)
MAX_BYTES_BY_PATH = {
    # A document's multipart envelope needs some room beyond the 50 MB of the file.
    "/deals/{deal_id}/documents": 50 * MEGABYTE + 64 * 1024,
    "/inbox/messages": 50 * MEGABYTE,
}

EVENT_EXPANDERS: dict[str, EventExpander] = {ANSWER_STORED_EVENT: expand_answer_event}


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    await check_database(resources.database)
    with tune_garbage_collector():
        async with app.state.realtime_server.run():
            yield
    await resources.database.close()


def create_app(settings: Settings | None = None, task_queue: Celery | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging(settings.log_level)
    app = FastAPI(
        title="Tranche",
        version=version("tranche"),
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    app.state.resources = Resources(
        settings=settings,
        database=Database(settings.database_url),
        storage=open_storage(settings.storage_url),
        task_queue=task_queue or create_task_queue(settings.celery_broker_url),
    )
    app.state.realtime_server = RealtimeServer(app.state.resources, EVENT_EXPANDERS)
    app.state.handle_merchant_rename = summarize_deal_threads

    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_sign_in_id)])
    app.include_router(auth_router)
    app.include_router(health_router)

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BYTES_BY_PATH)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After", "Content-Disposition", "X-Request-ID"],
        )
    app.add_middleware(SocketMiddleware, socket_app=app.state.realtime_server.asgi_app)
    return app
