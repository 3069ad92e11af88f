"""Words the cause of a review in every language, for a reader who is not its author."""

from dataclasses import asdict
from typing import get_args

from klimis.errors import ApiError
from klimis.localization import Language, load_messages, translate_message

LANGUAGES: tuple[Language, ...] = get_args(Language)
# The code of an entry that the server would accept from its author now.
NO_ERROR_CODE = "no_error"


def get_message_key(error_code: str) -> str:
    """An error whose own message addresses the author has another under `cause.`."""
    key = f"cause.{error_code}"
    return key if key in load_messages("en") else error_code


def translate_error(error: ApiError | None) -> dict[str, str]:
    key = get_message_key(error.code if error else NO_ERROR_CODE)
    values = asdict(error) if error else {}
    return {language: translate_message(language, key, **values) for language in LANGUAGES}


def translate_error_code(error_code: str) -> dict[str, str]:
    """Word an error without its values. `error_code` came from a device, so it can be any text."""
    messages = load_messages("en")
    keys = [f"cause_summary.{error_code}", get_message_key(error_code), "cause.unknown"]
    key = next(key for key in keys if key in messages and "{" not in messages[key])
    return {language: translate_message(language, key) for language in LANGUAGES}
