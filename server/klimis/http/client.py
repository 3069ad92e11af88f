from dataclasses import dataclass
from ipaddress import IPv6Address, ip_address, ip_network

# A carrier gives each subscriber a whole IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class Client:
    """The origin of a request, as rate limits count it."""

    address: str
    # False for the server's own host, and so for a local proxy that forwards no address.
    is_remote: bool


def parse_client(host: str) -> Client:
    try:
        address = ip_address(host)
    except ValueError:
        return Client(host, is_remote=False)
    if isinstance(address, IPv6Address):
        if address.ipv4_mapped:
            return parse_client(str(address.ipv4_mapped))
        host = str(ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return Client(host, is_remote=not address.is_loopback)
