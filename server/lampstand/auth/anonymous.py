"""The context of a request that carries no session: sign-in and the creation of a congregation."""

from dataclasses import dataclass
from datetime import datetime
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Header, Request
from sqlmodel import Session

from lampstand.clock import Now
from lampstand.config import Settings
from lampstand.database import Database


@dataclass(frozen=True)
class AnonymousContext:
    database: Session
    settings: Settings
    now: datetime
    device_id: str
    network: str


def get_network(host: str) -> str:
    """Return `host`, or its /64 prefix for IPv6, where one subscriber controls the whole prefix."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))
    return host


def begin_anonymous_request(
    request: Request,
    database: Database,
    now: Now,
    x_device_id: Annotated[str, Header(pattern=r"^[0-9A-Za-z._-]{1,100}$")],
) -> AnonymousContext:
    # Uvicorn takes `client` from X-Forwarded-For only if the peer is listed in FORWARDED_ALLOW_IPS.
    network = get_network(request.client.host if request.client else "")
    return AnonymousContext(database, request.app.state.settings, now, x_device_id, network)


Anonymous = Annotated[AnonymousContext, Depends(begin_anonymous_request)]
