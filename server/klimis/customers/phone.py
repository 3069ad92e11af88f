"""Phone numbers are stored in E.164 form, such as `+6281200000001`."""

import re

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumber, PhoneNumberFormat, PhoneNumberType

DEFAULT_REGION = "ID"
INDONESIA_PREFIX = "+62"
MOBILE_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)

# Includes the typographic hyphens and direction marks of a number copied from a contact card.
SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]")
MISSING_PLUS = re.compile(r"^(?:00|(?=62))")
TRUNK_ZERO = re.compile(r"^(?:\+62)?0")
# The library would also read letters, as the digits of a keypad.
DIALED_NUMBER = re.compile(r"\+?[0-9]{7,18}")
# The country code, the trunk zero, or a mobile number whose zero a spreadsheet dropped.
INDONESIAN_STARTS = (INDONESIA_PREFIX, "0", "8")
# What release 1.0 stored and queued, whether or not the library knows the number's range.
STORED_NUMBER = re.compile(r"\+(?:62[1-9][0-9]{6,12}|(?!62)[1-9][0-9]{7,14})")


def parse_number(text: str) -> PhoneNumber | None:
    try:
        return phonenumbers.parse(text, DEFAULT_REGION)
    except NumberParseException:
        return None


def choose_number(digits: str) -> PhoneNumber | None:
    """Read `digits` as an Indonesian number and as a foreign one, and return the likelier."""
    is_indonesian = digits.startswith(INDONESIAN_STARTS)
    readings = [digits, f"+{digits}"] if is_indonesian else [f"+{digits}", digits]
    for number in map(parse_number, readings):
        if number and phonenumbers.is_valid_number(number):
            return number
    return parse_number(TRUNK_ZERO.sub(INDONESIA_PREFIX, digits)) if is_indonesian else None


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None if it is not a phone number."""
    digits = MISSING_PLUS.sub("+", SEPARATORS.sub("", text))
    if STORED_NUMBER.fullmatch(digits):
        return digits
    number = choose_number(digits) if DIALED_NUMBER.fullmatch(digits) else None
    if number is None:
        return None
    phone = phonenumbers.format_number(number, PhoneNumberFormat.E164)
    return phone if STORED_NUMBER.fullmatch(phone) else None


def is_mobile_phone(phone: str) -> bool:
    number = parse_number(phone)
    return number is not None and phonenumbers.number_type(number) in MOBILE_TYPES


def format_phone(phone: str) -> str:
    """Return an Indonesian number as `0812-0000-0001`, and any other number unchanged."""
    if not phone.startswith(INDONESIA_PREFIX):
        return phone
    digits = "0" + phone.removeprefix(INDONESIA_PREFIX)
    return "-".join(group for group in (digits[:4], digits[4:8], digits[8:]) if group)
