"""Resolves the branches and barbers that a file names beside a price, commission or stock."""

from collections import Counter
from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.imports.findings import Findings
from klimis.imports.rows import ValidRow, create_excerpt
from klimis.staff.models import Staff
from klimis.text import normalize_name


class Owner(NamedTuple):
    """A branch or a barber."""

    id: UUID
    name: str


OwnerAmounts = dict[Owner, int]


class OwnerDirectory:
    def __init__(self, names_by_id: Mapping[UUID, str], *, warning_code: str) -> None:
        self.by_id = {owner_id: Owner(owner_id, name) for owner_id, name in names_by_id.items()}
        name_counts = Counter(map(normalize_name, names_by_id.values()))
        self._by_unique_name = {
            name: owner
            for owner in self.by_id.values()
            if name_counts[name := normalize_name(owner.name)] == 1
        }
        self._warning_code = warning_code

    def resolve_amounts(self, row: ValidRow, field_name: str, findings: Findings) -> OwnerAmounts:
        """Warn of each name in the field that is not that of exactly one owner."""
        amounts = {}
        for name, amount in row.values.get(field_name, {}).items():
            if owner := self._by_unique_name.get(normalize_name(name)):
                amounts[owner] = amount
            else:
                findings.add_warning(row.number, self._warning_code, text=create_excerpt(name))
        return amounts


class Owners(NamedTuple):
    branches: OwnerDirectory
    barbers: OwnerDirectory


def load_owners(context: RequestContext) -> Owners:
    branch_names, staff_names = (
        {row.id: row.name for row in context.session.execute(query)}
        for query in (select(Branch.id, Branch.name), select(Staff.id, Staff.name))
    )
    return Owners(
        OwnerDirectory(branch_names, warning_code="unknown_branch"),
        OwnerDirectory(staff_names, warning_code="unknown_barber"),
    )
