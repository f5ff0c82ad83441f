"""Runs real web and worker processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Self, TypeVar
from urllib.parse import urlsplit

from django.db import connection

from config.base_settings import SERVER_DIRECTORY

ValueT = TypeVar("ValueT")

LOOPBACK_ADDRESS = "127.0.0.1"


def wait_until(get_value: Callable[[], ValueT], *, timeout_seconds: float = 60) -> ValueT:
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"No truthy value within timeout_seconds={timeout_seconds}")
        time.sleep(0.05)
    return value


def reserve_port() -> int:
    """Return a free port that a parallel test will not be given before its server has started.

    A closed connection leaves the port in TIME_WAIT. The kernel then assigns it to no other
    socket, but a server can still bind it by number.
    """
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        port = int(listener.getsockname()[1])
        with socket.create_connection((LOOPBACK_ADDRESS, port)):
            accepted_socket, _ = listener.accept()
            accepted_socket.close()
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def get_current_database_url() -> str:
    """Return the URL of the test database to which this process is connected."""
    database_name = connection.settings_dict["NAME"]
    if connection.vendor == "sqlite":
        return f"sqlite:///{database_name}"
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


@dataclass(frozen=True)
class WebServer:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_ADDRESS}:{self.port}"

    @property
    def socket_url(self) -> str:
        return f"ws://{LOOPBACK_ADDRESS}:{self.port}/ws"


class Cluster:
    """A context manager that kills its processes on exit. They share the caller's database."""

    def __init__(self, *, data_directory: Path) -> None:
        self.log_path = data_directory / "cluster.log"
        self.log_path.touch()
        self.processes: list[subprocess.Popen[bytes]] = []
        self.environment = {
            **os.environ,
            "DATA_DIRECTORY": str(data_directory),
            "DATABASE_URL": get_current_database_url(),
            "REDIS_URL": "",
            "EMAIL_URL": "",
            "SMS_WEBHOOK_URL": "",
            "PYTHONUNBUFFERED": "1",
        }

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill_processes()

    def kill_processes(self) -> None:
        for process in self.processes:
            process.kill()
            process.wait()

    def start_process(self, *command: str) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log_file:
            process = subprocess.Popen(
                command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        self.processes.append(process)
        return process

    def start_web(self, *, port: int | None = None) -> WebServer:
        web_port = port or reserve_port()
        process = self.start_process(
            sys.executable,
            "-m",
            "uvicorn",
            "config.asgi:application",
            f"--host={LOOPBACK_ADDRESS}",
            f"--port={web_port}",
        )
        wait_until(lambda: is_port_open(web_port) or process.poll() is not None)
        if process.returncode is not None:
            raise RuntimeError(f"uvicorn exited with code {process.returncode}:\n{self.read_log()}")
        return WebServer(process, web_port)

    def start_worker(self) -> subprocess.Popen[bytes]:
        return self.start_process(sys.executable, "manage.py", "run_worker")

    def read_log(self) -> str:
        return self.log_path.read_text()
