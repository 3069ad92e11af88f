"""What the activity log keeps of an import."""

from collections import Counter
from collections.abc import Iterable

from klimis.activity.schemas import ActivityChangeRead
from klimis.imports.targets import Change, ImportAction

LOGGED_COLUMNS = ("price", "cost", "commission_pct", "commission_amount")


def list_term_changes(changes: Iterable[Change]) -> list[ActivityChangeRead]:
    """Return the prices and rates that `changes` replace."""
    return [
        ActivityChangeRead(
            field=name,
            item_name=change.values["name"],
            old_value=change.stored_values.get(name),
            new_value=change.values.get(name),
        )
        for change in changes
        if change.action is ImportAction.UPDATE
        for name in LOGGED_COLUMNS
        if change.values.get(name) != change.stored_values.get(name)
    ]


def list_row_counts(action_counts: Counter[ImportAction]) -> list[ActivityChangeRead]:
    return [
        ActivityChangeRead(field=f"{action}_count", new_value=action_counts[action])
        for action in (ImportAction.CREATE, ImportAction.UPDATE)
        if action_counts[action]
    ]
