"""What the Admin chose in the preview. Every default is safe."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, Json

from klimis.catalog.models import ServiceType
from klimis.imports.fields import ColumnIndexes, ImportType
from klimis.limits import MAX_NAME_LENGTH
from klimis.schemas import ApiModel, Percent


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class CategorySetting(ApiModel):
    type: ServiceType | None = None
    commission_pct: Percent | None = None


class ImportOptions(ApiModel):
    import_type: ImportType
    column_indexes: Json[ColumnIndexes] | None = Field(
        default=None, description="Maps each field to its column, from 0. Detected if omitted."
    )
    has_header: bool = True
    sheet_name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    header_row_number: int | None = Field(default=None, ge=1)
    branch_id: UUID | None = Field(default=None, description="Receives the new products' stock.")
    date_order: DateOrder | None = None
    category_settings: Json[dict[str, CategorySetting]] | None = Field(
        default=None, description="By category, for the new items of which the file does not say."
    )
    match_choices: Json[dict[int, UUID | None]] | None = Field(
        default=None, description="Maps an uncertain row's number to a customer, or null for new."
    )
    creates_uncertain_rows: bool = Field(
        default=False, description="Creates the uncertain rows that `matchChoices` omits."
    )
