"""Real server processes on loopback."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.support.concurrency import TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[2]


@dataclass(frozen=True)
class Gunicorn:
    pid: int
    client: httpx.Client


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@contextmanager
def run_gunicorn(environment: Mapping[str, str], worker_count: int = 1) -> Iterator[Gunicorn]:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", f"--workers={worker_count}"]
        process = subprocess.Popen(  # noqa: S603
            [sys.executable, "-m", "gunicorn", "--graceful-timeout=1", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
        )
    with process, httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
        try:
            # The request waits in the socket's backlog until a worker has started.
            client.get("/health").raise_for_status()
            yield Gunicorn(process.pid, client)
        finally:
            process.terminate()
