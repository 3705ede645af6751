"""The production processes, with a PostgreSQL cluster and a Redis server that tests may kill."""

import os
import shutil
import signal
import socket
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import httpx2
import psycopg

from tests.support.polling import find_free_port, wait_until

WORKER_CONCURRENCY = 2


class ManagedProcess:
    def __init__(self, command, is_ready, log_path, crash_signal=signal.SIGKILL, **options):
        self.command, self.is_ready, self.log_path = command, is_ready, log_path
        self.crash_signal, self.options = crash_signal, options
        self.process = None

    def start(self):
        if self.process is None:
            with self.log_path.open("a") as log:
                self.process = subprocess.Popen(
                    self.command, stdout=log, stderr=log, start_new_session=True, **self.options
                )
        wait_until(self.is_ready, timeout_seconds=120)

    def kill(self):
        if self.process is not None:
            os.killpg(self.process.pid, self.crash_signal)
            self.process.wait()
            self.process = None

    def count_log_matches(self, text):
        return self.log_path.read_text().count(text)


def is_port_open(port):
    with suppress(OSError), socket.create_connection(("127.0.0.1", port)):
        return True


def create_postgres(directory: Path, port):
    """PostgreSQL refuses to run as root, so root runs it as the postgres user."""
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    data_directory = directory / "postgres"
    data_directory.mkdir()
    options = {"cwd": directory}
    if os.geteuid() == 0:
        shutil.chown(data_directory, "postgres")
        options["user"] = "postgres"
    subprocess.run(
        [
            f"{binary_directory}/initdb",
            "-A",
            "trust",
            "-U",
            "tranche",
            "-E",
            "UTF8",
            data_directory,
        ],
        check=True,
        capture_output=True,
        **options,
    )

    def is_ready():
        with suppress(psycopg.OperationalError), psycopg.connect(build_database_url(port)):
            return True

    command = [f"{binary_directory}/postgres", "-D", data_directory, "-p", str(port), "-k", ""]
    # SIGQUIT ends every backend at once with no checkpoint, so the next start is a crash recovery.
    return ManagedProcess(command, is_ready, directory / "postgres.log", signal.SIGQUIT, **options)


def build_database_url(port):
    return f"postgresql://tranche@127.0.0.1:{port}/postgres"


class Deployment:
    def __init__(self, directory: Path):
        postgres_port, redis_port, api_port, self.smtp_port = (find_free_port() for _ in range(4))
        self.database_url = build_database_url(postgres_port)
        self.broker_url = f"redis://127.0.0.1:{redis_port}"
        self.api_url = f"http://127.0.0.1:{api_port}"
        self.storage_directory = directory / "storage"
        self.environment = {
            **os.environ,
            "DATABASE_URL": self.database_url,
            "SECRET_KEY": "fault-test-secret-key-0123456789-0123",
            "CELERY_BROKER_URL": self.broker_url,
            "SMTP_URL": f"smtp://127.0.0.1:{self.smtp_port}",
            "MAIL_FROM": "no-reply@tranche.example",
            "STORAGE_URL": self.storage_directory.as_uri(),
        }
        self.postgres = create_postgres(directory, postgres_port)
        self.redis = ManagedProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            lambda: is_port_open(redis_port),
            directory / "redis.log",
            cwd=directory,
        )
        self.api = ManagedProcess(
            [
                sys.executable,
                *f"-m uvicorn --factory tranche.main:create_app --port {api_port}".split(),
            ],
            self.is_healthy,
            directory / "api.log",
            env=self.environment,
        )
        self.worker = ManagedProcess(
            [
                sys.executable,
                *["-m", "celery", "-A", "tranche.worker", "worker", "--beat"],
                f"--concurrency={WORKER_CONCURRENCY}",
            ],
            lambda: True,
            directory / "worker.log",
            cwd=directory,
            env=self.environment,
        )
        self.processes = [self.postgres, self.redis, self.api, self.worker]

    def is_healthy(self):
        with suppress(httpx2.TransportError):
            return httpx2.get(f"{self.api_url}/health").is_success

    def migrate(self):
        command = [Path(sys.executable).with_name("tranche"), "migrate"]
        subprocess.run(command, env=self.environment, check=True, capture_output=True)
