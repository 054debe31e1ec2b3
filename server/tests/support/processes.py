"""Real gunicorn processes, and a TCP proxy that simulates outages of their backends."""

import os
import select
import socket
import socketserver
import subprocess
import sys
import threading
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


@contextmanager
def run_gunicorn(environment):
    """Yield an HTTP client. Requests wait in the socket's backlog until the server has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", "--workers=1", "--graceful-timeout=1"]
        process = subprocess.Popen(  # noqa: S603
            [sys.executable, "-m", "gunicorn", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
        )
    with process, httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
        try:
            yield client
        finally:
            process.terminate()


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.target) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while self.server.is_available:
                readable_sockets, _, _ = select.select(list(peers), [], [], 0.05)
                for source in readable_sockets:
                    data = source.recv(65536)
                    if not data or not self.server.is_available:
                        return
                    peers[source].sendall(data)


class OutageProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, target_url, default_port):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.is_available = True
        self.target = (target_url.hostname, target_url.port or default_port)
        credentials, separator, _ = target_url.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self.server_address[1]}"
        self.url = target_url._replace(netloc=netloc).geturl()

    @contextmanager
    def simulate_outage(self):
        self.is_available = False
        try:
            yield
        finally:
            self.is_available = True


@contextmanager
def run_outage_proxy(target_url, default_port):
    with OutageProxy(target_url, default_port) as proxy:
        threading.Thread(target=proxy.serve_forever, daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
