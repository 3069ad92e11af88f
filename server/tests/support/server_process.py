import os
import subprocess
import sys
from contextlib import contextmanager

from dev.databases import SERVER_DIRECTORY
from dev.main import DEV_JWT_SECRET
from tests.support.loopback import bind_loopback_socket, get_address


class ServerProcess:
    """The production entry in a child process, which keeps its address across restarts."""

    def __init__(self, database_url, server_socket):
        self.address = get_address(server_socket)
        self._descriptor = server_socket.fileno()
        self._environment = os.environ | {
            "BACKGROUND_JOBS_ENABLED": "false",
            "DATABASE_URL": database_url,
            "JWT_SECRET": DEV_JWT_SECRET.get_secret_value(),
        }

    def start(self):
        arguments = ["--factory", "klimis.main:create_app", "--fd", str(self._descriptor)]
        self._process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self._environment,
            pass_fds=[self._descriptor],
        )

    def kill(self):
        self._process.kill()
        self._process.wait()


@contextmanager
def run_server_process(database_url):
    with bind_loopback_socket() as server_socket:
        server = ServerProcess(database_url, server_socket)
        server.start()
        try:
            yield server
        finally:
            server.kill()
