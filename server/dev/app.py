"""The production API with development stand-ins handed in."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from dev.controls import accounts, funding, inbox, mail, network, workspaces
from dev.environment import SERVER_DIRECTORY, use_filesystem_broker
from dev.smtp_sink import SmtpSink
from tranche.core.settings import Settings
from tranche.core.task_queue import create_task_queue
from tranche.main import create_app

CONTROL_MODULES = (accounts, funding, inbox, mail, network, workspaces)
PDFJS_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules" / "pdfjs-dist"


def create_dev_app(settings: Settings) -> FastAPI:
    task_queue = create_task_queue(settings.celery_broker_url)
    return create_app(settings, use_filesystem_broker(task_queue, settings.database_url))


def add_controls(app: FastAPI, smtp_sink: SmtpSink) -> None:
    """Add the routes of the preview's control panel. They need no token."""
    app.state.smtp_sink = smtp_sink
    app.state.network_mode = "online"
    app.add_middleware(network.NetworkModeMiddleware)
    for module in CONTROL_MODULES:
        app.include_router(module.router, prefix="/dev")
    app.mount("/dev/pdfjs", StaticFiles(directory=PDFJS_DIRECTORY, check_dir=False))


def add_preview(app: FastAPI, preview_directory: Path) -> None:
    app.mount("/", StaticFiles(directory=preview_directory, html=True))
