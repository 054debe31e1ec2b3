"""A TCP proxy that simulates an outage of the backend behind it."""

import select
import socket
import socketserver
import threading
from contextlib import contextmanager, suppress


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
