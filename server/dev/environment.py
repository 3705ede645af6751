"""Settings of the development servers. Variables that are already set take precedence."""

import os
from pathlib import Path

from celery import Celery
from kombu.transport import TRANSPORT_ALIASES
from sqlalchemy import make_url

from tranche.core.settings import Settings, load_settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///tranche_dev"
METRO_URL = "http://localhost:8081"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_data_directory(database_url: str) -> Path:
    """Return the directory for the stored files and the task queue of one database."""
    return SERVER_DIRECTORY / ".dev-data" / str(make_url(database_url).database)


def configure_environment(api_port: int = 8000) -> Settings:
    """Fill in the environment, which the worker process inherits."""
    database_url = get_database_url()
    defaults = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "CELERY_BROKER_URL": "filesystem://localhost",
        "SMTP_URL": f"smtp://127.0.0.1:{api_port + 25}",
        "MAIL_FROM": "Tranche <no-reply@tranche.example>",
        "STORAGE_URL": (get_data_directory(database_url) / "storage").as_uri(),
        "LOG_LEVEL": "warning",
        "CORS_ORIGINS": METRO_URL,
    }
    for name, value in defaults.items():
        os.environ[name] = os.environ.get(name) or value
    return load_settings(Settings)


def use_filesystem_broker(task_queue: Celery, database_url: str) -> Celery:
    """Pass tasks through a directory, so that development needs no Redis or RabbitMQ."""
    TRANSPORT_ALIASES["filesystem"] = "dev.filesystem_transport:AtomicTransport"
    queue_directory = get_data_directory(database_url) / "queue"
    queue_directory.mkdir(parents=True, exist_ok=True)
    task_queue.conf.update(
        broker_transport_options={
            "data_folder_in": str(queue_directory),
            "data_folder_out": str(queue_directory),
            "control_folder": str(queue_directory.with_name("control")),
            "polling_interval": 0.1,
        },
        beat_schedule_filename=str(queue_directory.with_name("beat-schedule")),
        worker_enable_remote_control=False,
    )
    return task_queue
