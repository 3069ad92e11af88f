from fastapi import UploadFile
from pydantic import Field, Json

from klimis.catalog.models import ServiceType
from klimis.imports.fields import ColumnIndexes, ImportField
from klimis.imports.targets import ImportAction, ImportType
from klimis.schemas import ApiModel, Percent


class ImportUpload(ApiModel):
    file: UploadFile = Field(description="A CSV or XLSX file.")
    import_type: ImportType
    column_indexes: Json[ColumnIndexes] | None = Field(
        default=None, description="Maps each field to its column, from 0. Detected if omitted."
    )
    has_header: bool = True


class ImportColumnRead(ApiModel):
    header: str
    example: str


class ImportFieldRead(ApiModel):
    field: ImportField
    column_index: int | None
    is_required: bool


class ImportRowRead(ApiModel):
    """A record as it will be after the import. The other import type's fields are null."""

    row_number: int
    action: ImportAction
    name: str
    archived: bool
    phone: str | None = None
    points_balance: int | None = None
    notes: str | None = None
    price: int | None = None
    category: str | None = None
    type: ServiceType | None = None
    duration_min: int | None = None
    commission_pct: Percent | None = None


class SkippedRowRead(ApiModel):
    row_number: int
    code: str
    message: str


class ImportResultRead(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_rows: list[SkippedRowRead]


class ImportPreviewRead(ImportResultRead):
    sheet_name: str | None
    row_count: int
    columns: list[ImportColumnRead]
    fields: list[ImportFieldRead]
    rows: list[ImportRowRead] = Field(description="The first valid rows.")
