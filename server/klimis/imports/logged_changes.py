"""What the activity log keeps of an import."""

from collections import Counter
from collections.abc import Iterable, Iterator

from klimis.activity.schemas import ActivityChangeRead
from klimis.imports.changes import Change, ImportAction
from klimis.imports.differences import generate_differences
from klimis.imports.fields import ImportField

# The name under which the log has each field.
LOGGED_FIELDS = {
    ImportField.PRICE: "price",
    ImportField.IS_OPEN_PRICE: "is_open_price",
    ImportField.COST: "cost",
    ImportField.COMMISSION_PCT: "commission_pct",
    ImportField.COMMISSION_AMOUNT: "commission_amount",
    ImportField.BRANCH_PRICES: "price",
    ImportField.BARBER_PRICES: "price",
    ImportField.BARBER_COMMISSIONS: "commission_amount",
}


def generate_term_changes(changes: Iterable[Change]) -> Iterator[ActivityChangeRead]:
    """Yield the prices and rates that `changes` replace."""
    return (
        ActivityChangeRead(
            field=LOGGED_FIELDS[difference.field],
            item_name=", ".join(filter(None, [change.values["name"], difference.owner_name])),
            old_value=difference.old_value,
            new_value=difference.new_value,
        )
        for change in changes
        if change.action is ImportAction.UPDATE
        for difference in generate_differences(change)
        if difference.field in LOGGED_FIELDS
    )


def list_row_counts(action_counts: Counter[ImportAction]) -> list[ActivityChangeRead]:
    return [
        ActivityChangeRead(field=f"{action}_count", new_value=action_counts[action])
        for action in (ImportAction.CREATE, ImportAction.UPDATE)
        if action_counts[action]
    ]
