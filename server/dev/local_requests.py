"""Tells this computer's requests from those of other devices on the network."""

from urllib.parse import urlsplit

from fastapi import Request

from app.errors import ForbiddenError

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


def is_local_request(request: Request) -> bool:
    """The Host and Origin headers count too: a local browser also runs other hosts' pages."""
    # A simulator connects to, and so from, this computer's address on the network.
    server_host, _ = request.scope["server"]
    client_host = request.client.host if request.client else None
    origin_host = urlsplit(request.headers.get("origin", str(request.url))).hostname
    return {client_host, request.url.hostname, origin_host} <= {*LOOPBACK_HOSTS, server_host}


def require_local_request(request: Request) -> None:
    if not is_local_request(request):
        raise ForbiddenError("route answers only the computer that runs the server")
