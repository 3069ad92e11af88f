from dataclasses import dataclass

from klimis.errors import InvalidInputError


class ReportRangeReversedError(InvalidInputError):
    code = "report_range_reversed"
    input_field = "to"


@dataclass
class ReportRangeTooLongError(InvalidInputError):
    code = "report_range_too_long"
    input_field = "from"

    max_day_count: int
