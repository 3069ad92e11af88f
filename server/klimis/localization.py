"""User-facing text. Each language is a directory of flat JSON catalogs under `locales/`."""

import json
from functools import cache
from pathlib import Path
from typing import Literal

from klimis.money import format_number

Language = Literal["en", "id"]

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


def parse_language(accept_language: str) -> Language:
    """Return Indonesian if it is the header's first choice, and English otherwise."""
    return "id" if accept_language.strip().lower().startswith("id") else "en"


@cache
def load_messages(language: Language) -> dict[str, str]:
    messages: dict[str, str] = {}
    for path in sorted((LOCALES_DIRECTORY / language).glob("*.json")):
        messages |= json.loads(path.read_bytes())
    return messages


def translate_message(language: Language, key: str, /, **values: object) -> str:
    """Fill the `{placeholders}` of the message under `key`. Integers get thousands separators."""
    formatted_values = {
        name: format_number(value) if isinstance(value, int) else value
        for name, value in values.items()
    }
    return load_messages(language)[key].format(**formatted_values)
