"""The branch that bears a person's base pay and adjustments: the only one in which they work."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from klimis.branches.models import DEFAULT_TIME_ZONE
from klimis.clock import get_business_date
from klimis.database.context import RequestContext
from klimis.database.history import ReplacedVersion
from klimis.payroll.periods import Period
from klimis.roles import Role
from klimis.staff.models import Staff


class Assignment(BaseModel):
    role: Role
    branch_ids: list[UUID]
    last_date: date = date.max

    @property
    def home_branch_id(self) -> UUID | None:
        """None for an Admin, and for someone who works in several branches."""
        is_shared = self.role is Role.ADMIN or len(self.branch_ids) != 1
        return None if is_shared else self.branch_ids[0]


@dataclass(frozen=True)
class HomeBranches:
    # By staff id, oldest first.
    assignments: dict[UUID, list[Assignment]]

    def split_period(self, staff_id: UUID, period: Period) -> Iterator[tuple[UUID | None, Period]]:
        """Yield each home branch id of the person, with its part of `period`."""
        first_date = period.first_date
        for assignment in self.assignments[staff_id]:
            if part := period.intersect(Period(first_date, assignment.last_date)):
                yield assignment.home_branch_id, part
                first_date = part.last_date + timedelta(days=1)

    def find_branch_id(self, staff_id: UUID, day: date) -> UUID | None:
        branch_id, _ = next(self.split_period(staff_id, Period(day, day)))
        return branch_id


def load_home_branches(context: RequestContext, staff_list: list[Staff]) -> HomeBranches:
    query = (
        select(ReplacedVersion)
        .where(ReplacedVersion.record_id.in_([staff.id for staff in staff_list]))
        .order_by(ReplacedVersion.sequence)
    )
    assignments = defaultdict(list)
    for version in context.session.scalars(query):
        last_date = get_business_date(version.replaced_at, DEFAULT_TIME_ZONE) - timedelta(days=1)
        assignments[version.record_id].append(
            Assignment(**version.column_values, last_date=last_date)
        )
    for staff in staff_list:
        assignments[staff.id].append(Assignment(role=staff.role, branch_ids=staff.branch_ids))
    return HomeBranches(assignments)
