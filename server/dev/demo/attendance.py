from datetime import datetime, timedelta

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import BranchTeam, DemoShop
from dev.demo.times import subtract_within_day
from klimis.attendance.distance import Position
from klimis.attendance.lookup import find_next_record
from klimis.attendance.models import Attendance
from klimis.attendance.schemas import ClockRequest
from klimis.attendance.service import measure_branch_distance, record_clock_in
from klimis.branches.models import Branch
from klimis.clock import get_business_date


def choose_arrival(
    shop: DemoShop, branch: Branch, opened_at: datetime
) -> tuple[datetime, Position]:
    assert branch.lat is not None
    assert branch.lng is not None
    arrived_at = subtract_within_day(opened_at, branch, minutes=shop.random.randint(0, 20))
    return arrived_at, Position(branch.lat + shop.random.uniform(0, 0.0004), branch.lng)


def add_past_attendance(
    shop: DemoShop, team: BranchTeam, opened_at: datetime, closed_at: datetime
) -> None:
    """Insert finished records. A replayed clock-out would close a record that is open today."""
    branch = team.branch
    for staff in (team.cashier, *team.barbers):
        arrived_at, position = choose_arrival(shop, branch, opened_at)
        record = Attendance(
            business_id=branch.business_id,
            staff_id=staff.id,
            branch_id=branch.id,
            business_date=get_business_date(arrived_at, branch.time_zone),
            clock_in=arrived_at,
            clock_out=closed_at + timedelta(minutes=shop.random.randint(0, 15)),
            in_lat=position.lat,
            in_lng=position.lng,
            distance_m=measure_branch_distance(branch, position),
        )
        shop.session.add(record)


def clock_in_team(shop: DemoShop, team: BranchTeam, opened_at: datetime) -> None:
    """Leave out whoever has clocked in while the history was loading."""
    for staff in (team.cashier, *team.barbers):
        arrived_at, position = choose_arrival(shop, team.branch, opened_at)
        values = ClockRequest(
            action="in", branch_id=team.branch.id, lat=position.lat, lng=position.lng
        )
        with impersonate_staff(shop.session, staff, arrived_at) as context:
            if find_next_record(context, arrived_at) is None:
                record_clock_in(context, values=values)
