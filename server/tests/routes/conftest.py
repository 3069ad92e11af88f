import pytest
from pydantic_core import to_jsonable_python

from tests.routes.scenario import LazyScenario, Scenario


@pytest.fixture
def scenario(client):
    return LazyScenario(client)


@pytest.fixture(scope="session")
def shared_scenario(client):
    """For tests that change nothing."""
    return Scenario(client)


@pytest.fixture
def send_anonymous_request(client):
    def send_request(method, path, *, json=None, **options):
        return client.request(method, path, json=to_jsonable_python(json), **options)

    return send_request
