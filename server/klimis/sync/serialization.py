from typing import get_args

from klimis.reviews.models import Review
from klimis.reviews.serialization import serialize_listed_review
from klimis.schemas import ApiModel
from klimis.staff.models import Staff
from klimis.staff.schemas import serialize_staff
from klimis.sync.collections import Pull, SyncedCollection
from klimis.sync.drawer_payments import convert_to_cash_movement
from klimis.sync.schemas import SyncRead
from klimis.transactions.payments import Payment


def serialize_row(pull: Pull, collection: SyncedCollection, row: object) -> ApiModel:
    """Return `row` as the caller receives it."""
    if isinstance(row, Staff):
        return serialize_staff(row, pull.context.caller.role)
    if isinstance(row, Review):
        return serialize_listed_review(row, pull.language)
    if isinstance(row, Payment):
        return convert_to_cash_movement(row)
    schema: type[ApiModel] = get_args(SyncRead.model_fields[collection.name].annotation)[0]
    return schema.model_validate(row)
