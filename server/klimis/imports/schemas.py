from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from klimis.catalog.models import ServiceType
from klimis.imports.changes import ImportAction
from klimis.imports.fields import ImportField
from klimis.imports.options import ImportOptions
from klimis.schemas import ApiModel, Percent


class ImportUpload(ImportOptions):
    file: UploadFile = Field(description="A CSV, XLSX or vCard file.")


class ImportColumnRead(ApiModel):
    header: str
    example: str


class HeaderCandidateRead(ApiModel):
    row_number: int
    text: str


class ImportFieldRead(ApiModel):
    field: ImportField
    column_index: int | None
    is_required: bool


class ImportDifferenceRead(ApiModel):
    field: ImportField
    old_value: bool | int | float | str | None
    new_value: bool | int | float | str | None
    owner_name: str | None = Field(description="The branch or barber of an override.")


class ImportRowRead(ApiModel):
    """A record as it will be after the import. The other import type's fields are null."""

    row_number: int
    action: ImportAction
    differences: list[ImportDifferenceRead]
    name: str
    archived: bool
    phone: str | None = None
    points_balance: int | None = None
    notes: str | None = None
    visit_count: int | None = None
    last_visit_at: datetime | None = Field(default=None, description="Only of a new customer.")
    price: int | None = None
    is_open_price: bool | None = None
    category: str | None = None
    type: ServiceType | None = None
    duration_min: int | None = None
    commission_pct: Percent | None = None
    commission_amount: int | None = None
    cost: int | None = None
    stock: int | None = Field(default=None, description="Only of a new product.")


class SkippedRowRead(ApiModel):
    row_number: int
    code: str
    message: str


class MatchCandidateRead(ApiModel):
    id: UUID
    name: str
    phone: str | None
    points_balance: int
    visit_count: int


class UncertainMatchRead(ApiModel):
    row_number: int
    name: str
    phone: str | None = None
    candidates: list[MatchCandidateRead]


class ImportCategoryRead(ApiModel):
    """Counts a category's new items, and those to which each part of its setting applies."""

    name: str
    item_count: int
    untyped_count: int
    no_commission_count: int


class ImportResultRead(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_rows: list[SkippedRowRead]
    warnings: list[SkippedRowRead] = Field(description="The first values that were left out.")
    warning_count: int


class ImportPreviewRead(ImportResultRead):
    sheet_name: str | None
    sheet_names: list[str] = Field(description="Every visible sheet. Only `sheetName` is read.")
    header_row_numbers: list[int] = Field(description="One per block.")
    header_candidates: list[HeaderCandidateRead]
    row_count: int
    columns: list[ImportColumnRead]
    unused_columns: list[ImportColumnRead]
    fields: list[ImportFieldRead]
    rows: list[ImportRowRead] = Field(description="The first valid rows.")
    updated_rows: list[ImportRowRead] = Field(description="The first rows that update a record.")
    stock_branch_id: UUID | None = Field(description="Null if the file brings no stock.")
    ambiguous_date: str | None = Field(description="A date that needs `dateOrder`.")
    categories: list[ImportCategoryRead]
    uncertain_matches: list[UncertainMatchRead] = Field(description="The first ones.")
    uncertain_count: int
