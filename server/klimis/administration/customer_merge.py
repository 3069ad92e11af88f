"""Merges two records of one person."""

from uuid import UUID

from sqlalchemy import update

from klimis.bookings.models import Booking
from klimis.customers.errors import (
    CustomerAlreadyMergedError,
    MergedNotesTooLongError,
    SelfMergeError,
)
from klimis.customers.lookup import follow_merges
from klimis.customers.models import Customer, PointsLedgerEntry
from klimis.customers.phone import format_phone
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.limits import MAX_NOTE_LENGTH
from klimis.queue.models import IS_ACTIVE, QueueTicket
from klimis.transactions.models import Transaction


def merge_customers(context: RequestContext, *, customer_id: UUID, duplicate_id: UUID) -> Customer:
    """Return the survivor. Two customers that are one already, in either direction, stay so."""
    survivor = follow_merges(context, context.get_record(Customer, customer_id))
    duplicate = context.get_record(Customer, duplicate_id)
    if customer_id == duplicate_id:
        raise SelfMergeError

    earlier_survivor = follow_merges(context, duplicate)
    if survivor.deleted or earlier_survivor.deleted:
        raise NotFoundError
    if earlier_survivor is survivor:
        return survivor
    if earlier_survivor is not duplicate:
        # A merge cannot be undone, and the Admin did not choose this third customer.
        raise CustomerAlreadyMergedError(
            duplicate_name=duplicate.name, survivor_name=earlier_survivor.name
        )

    move_history(context, duplicate=duplicate, survivor=survivor)
    move_totals(duplicate=duplicate, survivor=survivor)
    copy_details(duplicate=duplicate, survivor=survivor)
    survivor.merged_ids = [*survivor.merged_ids, duplicate.id, *duplicate.merged_ids]
    duplicate.merged_into_id = survivor.id
    duplicate.deleted = True
    context.session.flush()
    return survivor


def move_history(context: RequestContext, *, duplicate: Customer, survivor: Customer) -> None:
    """A sale keeps the name that its receipt shows, and a finished ticket stays as it is."""
    statements = [
        update(Transaction),
        update(PointsLedgerEntry),
        update(Booking),
        update(QueueTicket).where(IS_ACTIVE),
    ]
    for statement in statements:
        context.session.execute(
            statement.filter_by(customer_id=duplicate.id).values(customer_id=survivor.id)
        )


def move_totals(*, duplicate: Customer, survivor: Customer) -> None:
    visit_times = filter(None, [survivor.last_visit_at, duplicate.last_visit_at])
    survivor.last_visit_at = max(visit_times, default=None)
    imported_times = [survivor.imported_last_visit_at, duplicate.imported_last_visit_at]
    survivor.imported_last_visit_at = max(filter(None, imported_times), default=None)
    survivor.has_sales = survivor.has_sales or duplicate.has_sales
    survivor.points_balance += duplicate.points_balance
    survivor.visit_count += duplicate.visit_count
    survivor.total_spent += duplicate.total_spent
    survivor.used_voucher_ids = sorted({*survivor.used_voucher_ids, *duplicate.used_voucher_ids})
    duplicate.total_spent = 0
    duplicate.points_balance = 0
    duplicate.visit_count = 0


def copy_details(*, duplicate: Customer, survivor: Customer) -> None:
    survivor.notes = combine_notes(duplicate=duplicate, survivor=survivor)
    survivor.phone = survivor.phone or duplicate.phone
    message_times = filter(None, [survivor.last_messaged_at, duplicate.last_messaged_at])
    survivor.last_messaged_at = max(message_times, default=None)
    survivor.archived = survivor.archived and duplicate.archived
    survivor.created_at = min(survivor.created_at, duplicate.created_at)


def combine_notes(*, duplicate: Customer, survivor: Customer) -> str:
    """A customer has one phone field, so a second number is kept in the notes."""
    additions = [duplicate.notes]
    if survivor.phone and duplicate.phone and duplicate.phone != survivor.phone:
        additions.append(format_phone(duplicate.phone))
    lines = [survivor.notes, *(text for text in additions if text not in survivor.notes)]
    notes = "\n".join(lines).strip()
    if len(notes) > MAX_NOTE_LENGTH:
        raise MergedNotesTooLongError(max_length=MAX_NOTE_LENGTH)
    return notes
