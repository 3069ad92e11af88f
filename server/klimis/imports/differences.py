"""The old and new values of an update, for the preview and the activity log."""

from collections.abc import Iterator
from typing import Any, NamedTuple

from klimis.imports.changes import Change
from klimis.imports.fields import ImportField


class Difference(NamedTuple):
    field: ImportField
    old_value: Any
    new_value: Any
    # The branch or barber of an override.
    owner_name: str | None = None


def generate_differences(change: Change) -> Iterator[Difference]:
    for field in ImportField:
        old_value, new_value = change.stored_values.get(field), change.values.get(field)
        if field not in change.stored_values or old_value == new_value:
            continue
        if isinstance(old_value, dict) and isinstance(new_value, dict):
            for owner, amount in new_value.items():
                if amount != old_value.get(owner):
                    yield Difference(field, old_value.get(owner), amount, owner.name)
        else:
            yield Difference(field, old_value, new_value)
