import socket

import httpx2

# Only a failing test waits this long.
TIMEOUT_SECONDS = 120


def bind_loopback_socket():
    """Return a listening socket, which queues connections until its server has started."""
    return socket.create_server(("127.0.0.1", 0))


def get_address(server_socket):
    host, port = server_socket.getsockname()
    return f"{host}:{port}"


def create_http_client(address, member):
    """Return a client that sends `member`'s requests over TCP to the server at `address`."""
    return httpx2.Client(
        base_url=f"http://{address}",
        headers={"Authorization": f"Bearer {member.access_token}"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )
