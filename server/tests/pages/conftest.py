import pytest

from tests.support.pages import Site


@pytest.fixture
def site(client, shop, barber, haircut):
    """A published branch with one barber and a 30-minute haircut."""
    return Site(client, shop, haircut)
