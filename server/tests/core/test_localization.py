import json
from collections import Counter
from string import Formatter

import pytest

from klimis.errors import ApiError
from klimis.localization import LOCALES_DIRECTORY, load_messages, parse_language


def list_placeholders_by_key(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name}
        for key, message in load_messages(language).items()
    }


def list_subclasses(base_class):
    for subclass in base_class.__subclasses__():
        yield subclass
        yield from list_subclasses(subclass)


def test_both_languages_have_the_same_keys_and_placeholders():
    assert list_placeholders_by_key("id") == list_placeholders_by_key("en")


def test_no_key_is_in_two_catalogs():
    catalogs = [json.loads(path.read_bytes()) for path in (LOCALES_DIRECTORY / "en").iterdir()]

    key_counts = Counter(key for catalog in catalogs for key in catalog)

    assert [key for key, count in key_counts.items() if count > 1] == []


def test_every_error_code_has_a_message():
    codes = {error.code for error in list_subclasses(ApiError) if hasattr(error, "code")}

    assert codes - load_messages("en").keys() == set()


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [("id", "id"), ("id-ID,id;q=0.9,en;q=0.8", "id"), ("en-US,id;q=0.5", "en"), ("", "en")],
)
def test_language_follows_the_first_choice(accept_language, expected):
    assert parse_language(accept_language) == expected


def test_error_message_follows_accept_language(client):
    response = client.get("/unknown-route", headers={"Accept-Language": "id"})

    assert response.json()["message"] == "Data ini tidak ditemukan. Mungkin sudah dihapus."
