"""Phone numbers are stored in E.164 form, such as `+6281200000001`."""

import re

INDONESIA_PREFIX = "+62"

# Includes the typographic hyphens and direction marks of a number copied from a contact card.
SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]")
# The country code, the trunk zero, both, or neither in front of a mobile number.
INDONESIAN_START = re.compile(r"^(?:(?:\+|00)?620?|0|(?=8))")
E164_NUMBER = re.compile(r"\+(?:62[1-9][0-9]{6,12}|(?!62)[1-9][0-9]{7,14})")


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None if it is not a phone number.

    A number without a country code is Indonesian.
    """
    phone = INDONESIAN_START.sub(INDONESIA_PREFIX, SEPARATORS.sub("", text))
    return phone if E164_NUMBER.fullmatch(phone) else None


def format_phone(phone: str) -> str:
    """Return an Indonesian number as `0812-0000-0001`, and any other number unchanged."""
    if not phone.startswith(INDONESIA_PREFIX):
        return phone
    digits = "0" + phone.removeprefix(INDONESIA_PREFIX)
    return "-".join(group for group in (digits[:4], digits[4:8], digits[8:]) if group)
