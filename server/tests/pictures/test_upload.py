from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO
from threading import Event
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from klimis.limits import MAX_JSON_BODY_BYTES, MAX_PICTURE_FILE_BYTES, MEGABYTE
from klimis.pictures import router, service
from klimis.pictures.encoding import encode_picture
from tests.support.concurrency import run_concurrently
from tests.support.loopback import TIMEOUT_SECONDS
from tests.support.pictures import (
    build_noise_image,
    build_picture_file,
    list_picture_ids,
    put_picture,
    upload_picture,
)
from tests.support.responses import get_error


def test_upload_returns_the_stored_size(admin):
    picture_id = str(uuid4())
    content = build_picture_file(Image.new("RGB", (1_024, 768)))

    response = put_picture(admin, "item", content, picture_id=picture_id)

    assert response.status_code == 201
    assert response.json() == {"id": picture_id, "kind": "item", "width": 512, "height": 384}


@pytest.mark.parametrize(("kind", "media_type"), [("item", "image/jpeg"), ("logo", "image/png")])
def test_download_has_the_type_of_its_bytes(admin, kind, media_type):
    response = admin.get(f"/pictures/{upload_picture(admin, kind)}")

    assert response.headers["content-type"] == media_type
    assert Image.open(BytesIO(response.content)).get_format_mimetype() == media_type


def test_download_is_cached_privately_without_revalidation(admin):
    response = admin.get(f"/pictures/{upload_picture(admin, 'item')}")

    assert response.headers["cache-control"] == "private, max-age=31536000, immutable"


def test_missing_picture_is_not_cached(admin):
    response = admin.get(f"/pictures/{uuid4()}")

    assert (response.status_code, response.headers["cache-control"]) == (404, "no-store")


def test_duplicate_id_keeps_the_first_picture(admin):
    first = put_picture(admin, "qris").json()
    expected_content = admin.get(f"/pictures/{first['id']}").content
    other_file = build_picture_file(Image.new("RGB", (9, 9)))

    response = put_picture(admin, "logo", other_file, picture_id=first["id"])

    assert (response.status_code, response.json()) == (200, first)
    assert admin.get(f"/pictures/{first['id']}").content == expected_content


def test_simultaneous_duplicates_create_one_picture(admin):
    upload = partial(put_picture, admin, "item", picture_id=uuid4())

    responses = run_concurrently([upload] * 3)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


@pytest.mark.parametrize("statement", ["UPDATE pictures SET content = ''", "DELETE FROM pictures"])
def test_admin_cannot_replace_a_picture_in_sql(admin, statement):
    with admin.open_sql_session() as session, pytest.raises(ProgrammingError, match="denied"):
        session.execute(text(statement))


def test_unreadable_file_is_rejected_in_the_users_language(admin):
    response = put_picture(admin, "item", b"%PDF-1.7", headers={"Accept-Language": "id"})

    assert get_error(response) == (422, "picture_unreadable")
    assert "JPEG, PNG, atau WebP" in response.json()["message"]


def test_file_may_pass_the_limit_of_a_json_body(admin):
    content = build_picture_file(build_noise_image((600, 600)))

    assert len(content) > MAX_JSON_BODY_BYTES
    assert put_picture(admin, "item", content).status_code == 201


def test_file_over_the_limit_is_rejected_with_the_limit(admin):
    response = put_picture(admin, "item", bytes(MAX_PICTURE_FILE_BYTES + MEGABYTE))

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


def test_role_is_checked_before_the_file_is_decoded(cashier):
    assert put_picture(cashier, "item", b"unreadable").status_code == 403


def test_picture_count_is_bounded(shop, admin, monkeypatch):
    monkeypatch.setattr(service, "MAX_PICTURE_COUNT", 1)
    first_id = upload_picture(admin, "item")

    assert get_error(put_picture(admin, "item")) == (409, "picture_storage_full")
    assert list_picture_ids(shop) == [first_id]


def test_stored_bytes_are_bounded(admin, monkeypatch):
    byte_count = len(admin.get(f"/pictures/{upload_picture(admin, 'item')}").content)
    monkeypatch.setattr(service, "MAX_PICTURE_STORAGE_BYTES", 2 * byte_count)

    assert [put_picture(admin, "item").status_code for _ in range(2)] == [201, 409]


def test_another_business_uses_no_storage(admin, other_shop, monkeypatch):
    monkeypatch.setattr(service, "MAX_PICTURE_COUNT", 1)
    upload_picture(other_shop.admin, "item")

    assert put_picture(admin, "item").status_code == 201


def test_sale_is_recorded_while_a_picture_is_decoded(admin, post_sale, monkeypatch):
    decoding_started, sale_finished = Event(), Event()

    def encode_after_sale(file, *, kind):
        decoding_started.set()
        assert sale_finished.wait(TIMEOUT_SECONDS)
        return encode_picture(file, kind=kind)

    monkeypatch.setattr(router, "encode_picture", encode_after_sale)
    with ThreadPoolExecutor(1) as executor:
        upload = executor.submit(put_picture, admin, "item")
        assert decoding_started.wait(TIMEOUT_SECONDS)

        sale_response = post_sale()

        sale_finished.set()
    assert (sale_response.status_code, upload.result().status_code) == (201, 201)
