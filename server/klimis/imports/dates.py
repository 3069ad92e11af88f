"""Reads a file's dates, which share one order of day and month."""

import re
from collections.abc import Iterable
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dateutil import parser
from openpyxl.utils.datetime import from_excel

from klimis.clock import get_current_time
from klimis.imports.errors import RowError
from klimis.imports.options import DateOrder

MONTH_COUNT = 12
MIN_YEAR = 1990
DAY_AND_MONTH = re.compile(r"(?<![\d./:-])(\d{1,2})([-/. ])(\d{1,2})\2\d{2,4}(?![\d:])")
SPREADSHEET_SERIAL = re.compile(r"\d{5}(?:\.\d+)?")
DOTTED_TIME = re.compile(r"(?<=\s)\d{1,2}(?:\.\d\d){1,2}(?=\s|$)")
UTC_OFFSET_SECONDS = {"WIB": 7 * 3600, "WITA": 8 * 3600, "WIT": 9 * 3600}
INDONESIAN_MONTHS = (
    "januari", "februari pebruari", "maret", "april", "mei", "juni", "juli",
    "agustus agu agt ags", "september", "oktober okt", "nopember nop", "desember des",
)  # fmt: skip
INDONESIAN_WEEKDAYS = ("senin", "selasa", "rabu", "kamis", "jumat", "sabtu", "minggu")


class BilingualWords(parser.parserinfo):
    JUMP = [*parser.parserinfo.JUMP, *INDONESIAN_WEEKDAYS, "pukul"]  # noqa: RUF012
    MONTHS = [  # noqa: RUF012
        (*english, *indonesian.split())
        for english, indonesian in zip(parser.parserinfo.MONTHS, INDONESIAN_MONTHS, strict=True)
    ]


DATE_PARSER = parser.parser(BilingualWords())


def normalize_time(text: str) -> str:
    """Rewrite the Indonesian `14.05` as `14:05`."""
    return DOTTED_TIME.sub(lambda match: match[0].replace(".", ":"), text)


def list_possible_orders(text: str) -> set[DateOrder]:
    """Return no order for a date that does not depend on one."""
    match = DAY_AND_MONTH.search(normalize_time(text))
    if match is None or int(match[1]) == int(match[3]):
        return set()
    months = {DateOrder.MONTH_FIRST: int(match[1]), DateOrder.DAY_FIRST: int(match[3])}
    return {order for order, month in months.items() if month <= MONTH_COUNT}


def is_ambiguous_date(text: str) -> bool:
    return len(list_possible_orders(text)) > 1


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that some date requires, unless another date requires the other."""
    required_orders = {
        orders.pop() for orders in map(list_possible_orders, texts) if len(orders) == 1
    }
    return required_orders.pop() if len(required_orders) == 1 else None


def parse_past_date(text: str, *, order: DateOrder | None, time_zone: ZoneInfo) -> datetime:
    """A date without a time is read as noon, which is the same day in every branch."""
    is_ambiguous = is_ambiguous_date(text)
    if is_ambiguous and order is None:
        raise RowError("ambiguous_date")
    if SPREADSHEET_SERIAL.fullmatch(text):
        text = f"{from_excel(float(text)):%Y-%m-%d}"
    try:
        instant = DATE_PARSER.parse(
            normalize_time(text),
            # A text without a year gets year 1, which is rejected below.
            default=datetime(1, 1, 1, 12, tzinfo=time_zone),
            dayfirst=is_ambiguous and order is DateOrder.DAY_FIRST,
            tzinfos=UTC_OFFSET_SECONDS,
        )
        is_plausible = instant.year >= MIN_YEAR and instant < get_current_time() + timedelta(days=1)
    except (ValueError, ArithmeticError) as error:
        raise RowError("invalid_date") from error
    if not is_plausible:
        raise RowError("invalid_date")
    return min(instant, get_current_time())
