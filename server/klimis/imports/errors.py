from dataclasses import dataclass
from http import HTTPStatus

from klimis.errors import ApiError, InvalidInputError


class UnreadableFileError(InvalidInputError):
    code = "import_file_unreadable"


class EmptyFileError(InvalidInputError):
    code = "import_file_empty"


@dataclass
class MalformedCsvError(InvalidInputError):
    code = "import_csv_malformed"

    row_number: int


@dataclass
class TooManyRowsError(InvalidInputError):
    code = "import_too_many_rows"

    max_row_count: int


@dataclass
class UnpackedSizeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "import_unpacked_too_large"

    max_megabytes: int


class FileTooComplexError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "import_file_too_complex"


class TooManyImportsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_imports"


class UnknownSheetError(InvalidInputError):
    code = "import_sheet_unknown"


class UnknownHeaderRowError(InvalidInputError):
    code = "import_header_row_unknown"


class UnknownColumnError(InvalidInputError):
    code = "import_column_unknown"


@dataclass
class MissingColumnsError(InvalidInputError):
    code = "import_columns_missing"

    missing_fields: list[str]


class RowError(ValueError):
    """Rejects a row or a cell. The user's message is `import_row.<code>`, filled with `values`."""

    def __init__(self, code: str, **values: object) -> None:
        super().__init__(code)
        self.code = code
        self.values = values
