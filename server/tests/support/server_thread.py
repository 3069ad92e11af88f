from contextlib import contextmanager
from threading import Thread

import uvicorn

from tests.support.loopback import bind_loopback_socket, get_address


@contextmanager
def run_server_thread(app):
    """Serve `app` from a thread of this process, where tests can patch it. Yields the address."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with bind_loopback_socket() as server_socket:
        thread = Thread(target=server.run, kwargs={"sockets": [server_socket]})
        thread.start()
        try:
            yield get_address(server_socket)
        finally:
            server.should_exit = True
            thread.join()
