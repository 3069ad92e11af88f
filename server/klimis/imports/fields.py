"""The fields that a file can supply."""

from enum import StrEnum, auto


class ImportType(StrEnum):
    CUSTOMERS = auto()
    SERVICES = auto()


class ImportField(StrEnum):
    """Where one column stores a field, the value is that column's name."""

    NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    PHONE = auto()
    SECOND_PHONE = auto()
    THIRD_PHONE = auto()
    POINTS_BALANCE = auto()
    NOTES = auto()
    VISIT_COUNT = auto()
    LAST_VISIT_AT = auto()
    TOTAL_SPENT = auto()
    CREATED_AT = auto()
    LAST_MESSAGED_AT = auto()
    PRICE = auto()
    CATEGORY = auto()
    TYPE = auto()
    DURATION_MIN = auto()
    COMMISSION_PCT = auto()
    COMMISSION_AMOUNT = auto()
    VARIANT = auto()
    SECOND_VARIANT = auto()
    THIRD_VARIANT = auto()
    ITEM_HANDLE = auto()
    IS_OPEN_PRICE = auto()
    COST = auto()
    STOCK = auto()
    TRACK_STOCK = auto()
    LOW_STOCK_THRESHOLD = auto()
    BRANCH_STOCK = auto()
    BRANCH_PRICES = auto()
    BARBER_PRICES = auto()
    BARBER_COMMISSIONS = auto()
    ARCHIVED = auto()


ColumnIndexes = dict[ImportField, int]

REQUIRED_FIELDS = frozenset({ImportField.NAME, ImportField.PRICE})
PHONE_FIELDS = (ImportField.PHONE, ImportField.SECOND_PHONE, ImportField.THIRD_PHONE)
DATE_FIELDS = (ImportField.LAST_VISIT_AT, ImportField.CREATED_AT, ImportField.LAST_MESSAGED_AT)
VARIANT_FIELDS = (ImportField.VARIANT, ImportField.SECOND_VARIANT, ImportField.THIRD_VARIANT)

FIELDS_BY_TYPE = {
    ImportType.CUSTOMERS: (
        ImportField.NAME,
        ImportField.MIDDLE_NAME,
        ImportField.LAST_NAME,
        *PHONE_FIELDS,
        ImportField.POINTS_BALANCE,
        ImportField.NOTES,
        ImportField.VISIT_COUNT,
        ImportField.TOTAL_SPENT,
        *DATE_FIELDS,
        ImportField.ARCHIVED,
    ),
    ImportType.SERVICES: (
        ImportField.NAME,
        ImportField.PRICE,
        ImportField.CATEGORY,
        ImportField.TYPE,
        ImportField.DURATION_MIN,
        ImportField.COMMISSION_PCT,
        ImportField.COMMISSION_AMOUNT,
        *VARIANT_FIELDS,
        ImportField.ITEM_HANDLE,
        ImportField.IS_OPEN_PRICE,
        ImportField.COST,
        ImportField.STOCK,
        ImportField.TRACK_STOCK,
        ImportField.LOW_STOCK_THRESHOLD,
        ImportField.BRANCH_STOCK,
        ImportField.BRANCH_PRICES,
        ImportField.BARBER_PRICES,
        ImportField.BARBER_COMMISSIONS,
        ImportField.ARCHIVED,
    ),
}
