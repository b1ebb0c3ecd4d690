import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

LOOPBACK = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections, and that no other process can take meanwhile."""
    with socket.socket() as reserved:
        reserved.bind((LOOPBACK, 0))
        yield reserved.getsockname()[1]


@contextmanager
def serve_application(application, **options):
    """Run an ASGI application under uvicorn, without its lifespan, and yield its URL."""
    config = uvicorn.Config(application, lifespan="off", log_config=None, **options)
    server = uvicorn.Server(config)
    with socket.create_server((LOOPBACK, 0), backlog=config.backlog) as listener:
        url = f"http://{LOOPBACK}:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()
