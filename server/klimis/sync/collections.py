"""The collections that devices keep, in the order in which a pull sends them."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from functools import cached_property, partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, select, true, tuple_

from klimis.bookings.models import Booking, TimeOff
from klimis.bookings.queries import is_former_barber
from klimis.branches.dates import list_branch_dates
from klimis.branches.models import Branch
from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashMovement
from klimis.catalog.models import Service
from klimis.clock import get_current_time
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.localization import Language
from klimis.queue.models import IS_ACTIVE, QueueTicket
from klimis.reviews.models import Review
from klimis.shifts.models import Shift, ShiftStatus
from klimis.staff.models import Staff
from klimis.stock.models import StockLevel
from klimis.transactions.models import IS_REVISED, Transaction
from klimis.transactions.payments import IS_REFUND_OR_VOID_CASH, Payment
from klimis.transactions.refunds import Refund
from klimis.vouchers.models import Voucher


@dataclass
class Pull:
    context: RequestContext
    # None in a full reset.
    since_version: int | None
    # The business's version at the pull's first page.
    start_version: int
    language: Language

    @cached_property
    def shift_ids(self) -> list[UUID]:
        """The caller's shifts that are not closed, or have changed since the device's last pull."""
        known_version = self.start_version if self.since_version is None else self.since_version
        query = select(Shift.id).where(
            match_caller_shifts(self),
            or_(
                Shift.status == ShiftStatus.OPEN,
                Shift.status == ShiftStatus.UNCOUNTED,
                Shift.sync_version > known_version,
            ),
        )
        return list(self.context.session.scalars(query))


def match_any_row(_pull: Pull) -> ColumnElement[bool]:
    return true()


def match_caller_shifts(pull: Pull) -> ColumnElement[bool]:
    """A counter holds the shifts of all its operators, which a policy limits to its branch."""
    caller = pull.context.caller
    return (
        true() if caller.is_counter else or_(Shift.cashier_id == caller.staff_id, Shift.is_shared)
    )


def match_current_tickets(pull: Pull) -> ColumnElement[bool]:
    """A device shows an active ticket until it learns of its end, so it gets every change."""
    if pull.since_version is not None:
        return true()
    branch_dates = list_branch_dates(pull.context)
    is_today = tuple_(QueueTicket.branch_id, QueueTicket.business_date).in_(branch_dates.items())
    return or_(is_today, IS_ACTIVE)


def match_recent_intervals(model: type[Booking | TimeOff], pull: Pull) -> ColumnElement[bool]:
    """A first pull reaches back over yesterday, whose opening hours may not have ended."""
    if pull.since_version is not None:
        return true()
    return model.ends_at > get_current_time() - timedelta(days=2)


def match_own_sales(pull: Pull) -> ColumnElement[bool]:
    """Match the sales of the caller's shifts, and revised ones, as a device keeps receipts."""
    caller = pull.context.caller
    is_own_sale = (
        Transaction.shift_id.in_(select(Shift.id))
        if caller.is_counter
        else Transaction.cashier_id == caller.staff_id
    )
    return or_(Transaction.shift_id.in_(pull.shift_ids), and_(IS_REVISED, is_own_sale))


@dataclass(frozen=True)
class SyncedCollection:
    # The field of `SyncRead`.
    name: str
    # A `TenantModel` with `SyncedMixin`.
    model: type[Any]
    # Narrows the rows further than row-level security does.
    build_condition: Callable[[Pull], ColumnElement[bool]] = match_any_row
    # Limits the rows to those of `Pull.shift_ids`.
    shift_column: SQLColumnExpression[UUID] | None = None
    # Selects the collection's rows, if the model has others too.
    row_filter: ColumnElement[bool] = field(default_factory=true)
    # Whether an index finds the changed rows without `build_condition`.
    has_version_index: bool = True
    # Whether the model has a `deleted` flag.
    has_tombstones: bool = False
    # Skips a query that would scan every row only for row-level security to hide them all.
    is_hidden_from_barbers: bool = False
    # Whether the caller has lost access to a row, and so gets its tombstone.
    is_revoked: Callable[[Pull, Any], bool] = lambda _pull, _row: False


COLLECTIONS = (
    SyncedCollection("branches", Branch),
    SyncedCollection("staff", Staff),
    SyncedCollection("services", Service, has_tombstones=True),
    SyncedCollection("customers", Customer, has_tombstones=True, is_hidden_from_barbers=True),
    SyncedCollection("vouchers", Voucher, has_tombstones=True, is_hidden_from_barbers=True),
    SyncedCollection("stock_levels", StockLevel, is_hidden_from_barbers=True),
    SyncedCollection("queue", QueueTicket, match_current_tickets),
    SyncedCollection(
        "bookings",
        Booking,
        partial(match_recent_intervals, Booking),
        is_revoked=lambda pull, booking: is_former_barber(pull.context.caller, booking),
    ),
    SyncedCollection(
        "time_off", TimeOff, partial(match_recent_intervals, TimeOff), has_tombstones=True
    ),
    # A device deletes its entry once it has the resolved review, so the entry's record follows.
    SyncedCollection("reviews", Review),
    SyncedCollection("shifts", Shift, shift_column=Shift.id, is_hidden_from_barbers=True),
    SyncedCollection(
        "transactions",
        Transaction,
        match_own_sales,
        has_version_index=False,
        is_hidden_from_barbers=True,
    ),
    SyncedCollection(
        "cash_movements",
        CashMovement,
        shift_column=CashMovement.shift_id,
        has_tombstones=True,
        is_hidden_from_barbers=True,
    ),
    SyncedCollection(
        "refunds",
        Refund,
        shift_column=Refund.shift_id,
        is_hidden_from_barbers=True,
    ),
    # Sent as part of `cash_movements`.
    SyncedCollection(
        "drawer_payments",
        Payment,
        shift_column=Payment.shift_id,
        row_filter=IS_REFUND_OR_VOID_CASH,
        is_hidden_from_barbers=True,
    ),
    # Apart from `cash_movements`, all of which release 1.0 adds to the expected cash.
    SyncedCollection(
        "voided_cash_movements",
        CashMovement,
        shift_column=CashMovement.shift_id,
        row_filter=~IS_MOVEMENT_COUNTED,
        is_hidden_from_barbers=True,
    ),
)
