"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the process count."""

import gc

wsgi_app = "cartlight:create_app()"
worker_class = "gevent"
# Each connected device holds one connection for its WebSocket.
worker_connections = 4000
# psycopg cooperates with gevent only if it is imported after the worker's monkey patching.
preload_app = False
# WebSockets never finish by themselves, so a shutdown with connected devices takes this long.
graceful_timeout = 10
# Longer than the idle timeout of common proxies, which then never reuse a closing connection.
keepalive = 75
# Instances on one host would compete for the control socket's default path.
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    # A page of records allocates thousands of objects. With the default threshold of the cyclic
    # garbage collector, it would traverse them, and often every loaded module, during the request.
    gc.freeze()
    gc.set_threshold(20_000)
