"""One client address holds slots, and in-process requests arrive from it and from another."""

import asyncio
from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi import Depends, FastAPI
from httpx2 import ASGITransport, AsyncClient

from klimis.http import admission
from klimis.http.error_handlers import register_error_handlers
from klimis.http.tokens import encode_device_token
from klimis.http.upload_limit import LARGE_BODY_BYTES

pytestmark = pytest.mark.anyio

BUSY_ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


async def post_from(app, address, path, **options):
    transport = ASGITransport(app, client=(address, 50_000))
    async with AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post(path, **options)


@pytest.mark.parametrize(
    ("address", "body_bytes", "expected_status"),
    [
        (BUSY_ADDRESS, LARGE_BODY_BYTES + 1, 429),
        (BUSY_ADDRESS, LARGE_BODY_BYTES, 401),
        (OTHER_ADDRESS, LARGE_BODY_BYTES + 1, 401),
    ],
)
async def test_large_bodies_are_limited_before_authentication(
    app, monkeypatch, address, body_bytes, expected_status
):
    uploads = app.state.request_slots.address_uploads
    monkeypatch.setattr(uploads, "slot_count", 1)

    async with uploads.acquire_slot(BUSY_ADDRESS):
        response = await post_from(app, address, "/customers", content=bytes(body_bytes))

    assert response.status_code == expected_status


@contextmanager
def create_blocked_app(settings):
    """Yield an app whose `POST /` responds only after the block exits."""
    app = FastAPI(dependencies=[Depends(admission.admit_request, scope="function")])
    app.state.settings = settings
    app.state.request_slots = admission.RequestSlots()
    register_error_handlers(app)
    unblocked = asyncio.Event()
    app.post("/", response_model=None)(unblocked.wait)
    yield app
    unblocked.set()


async def test_one_address_cannot_fill_the_queue_of_its_business(app, monkeypatch):
    monkeypatch.setattr(admission, "MAX_WAITING_COUNT", 5)
    token = encode_device_token(app.state.settings, business_id=uuid4(), device_id=uuid4())
    headers = {"Authorization": f"Bearer {token}"}

    with create_blocked_app(app.state.settings) as blocked_app:
        requests = [
            asyncio.create_task(post_from(blocked_app, address, "/", headers=headers))
            for address in [BUSY_ADDRESS] * 10 + [OTHER_ADDRESS]
        ]
        await asyncio.wait(requests, return_when=asyncio.FIRST_COMPLETED)

    *_, last_busy_response, other_response = await asyncio.gather(*requests)
    assert (last_busy_response.status_code, other_response.status_code) == (429, 200)


async def test_one_address_gets_six_connections_for_all_its_businesses(app, monkeypatch):
    monkeypatch.setattr(admission, "MAX_WAITING_COUNT", 0)

    def post_as_new_business(blocked_app, address):
        token = encode_device_token(app.state.settings, business_id=uuid4(), device_id=uuid4())
        return post_from(blocked_app, address, "/", headers={"Authorization": f"Bearer {token}"})

    with create_blocked_app(app.state.settings) as blocked_app:
        requests = [
            asyncio.create_task(post_as_new_business(blocked_app, address))
            for address in [OTHER_ADDRESS] + [BUSY_ADDRESS] * 7
        ]
        await asyncio.wait(requests, timeout=10, return_when=asyncio.FIRST_COMPLETED)

    responses = await asyncio.gather(*requests)
    assert [response.status_code for response in responses] == [200] * 7 + [429]
