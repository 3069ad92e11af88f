"""A refund's share of a sale, without I/O.

A share is the rounded share of everything refunded so far, minus what earlier refunds took. The
shares of all units therefore sum to exactly the whole, however the units are divided.
"""

from collections.abc import Sequence

from klimis.transactions.models import Transaction, TransactionLine
from klimis.transactions.refunds import Refund, RefundLine


def calculate_share(amount: int, *, refunded_part: int, whole: int, earlier_share: int) -> int:
    """Return `refunded_part / whole` of `amount`, rounded half up, minus `earlier_share`."""
    if whole == 0:
        return 0
    cumulative_share = (2 * amount * refunded_part + whole) // (2 * whole)
    # After a refund is voided, the remaining ones can hold more than their rounded share.
    return max(cumulative_share - earlier_share, 0)


def prorate_net_amount(
    refund_line: RefundLine, *, line: TransactionLine, earlier_lines: Sequence[RefundLine]
) -> None:
    refund_line.net_amount = calculate_share(
        line.net_amount,
        refunded_part=refund_line.qty + sum(earlier.qty for earlier in earlier_lines),
        whole=line.qty,
        earlier_share=sum(earlier.net_amount for earlier in earlier_lines),
    )


def prorate_commission(
    refund_line: RefundLine, *, line: TransactionLine, earlier_lines: Sequence[RefundLine]
) -> None:
    """Give `refund_line` the barber and the rate of `line`, and its share of the commission."""
    refund_line.barber_id = line.barber_id
    refund_line.barber_name = line.barber_name
    refund_line.commission_pct = line.commission_pct
    refund_line.commission_per_unit = line.commission_per_unit
    refund_line.commission_amount = calculate_share(
        line.commission_amount,
        refunded_part=refund_line.qty + sum(earlier.qty for earlier in earlier_lines),
        whole=line.qty,
        earlier_share=sum(earlier.commission_amount for earlier in earlier_lines),
    )


def prorate_points(refund: Refund, *, sale: Transaction, earlier_refunds: Sequence[Refund]) -> None:
    """Set the refund's shares of the points. They follow the subtotal, since the total can be 0."""
    refunded_subtotal = sum(
        line.unit_price * line.qty for each in (*earlier_refunds, refund) for line in each.lines
    )
    refund.points_reversed = calculate_share(
        sale.points_earned,
        refunded_part=refunded_subtotal,
        whole=sale.subtotal,
        earlier_share=sum(earlier.points_reversed for earlier in earlier_refunds),
    )
    refund.points_returned = calculate_share(
        sale.points_redeemed,
        refunded_part=refunded_subtotal,
        whole=sale.subtotal,
        earlier_share=sum(earlier.points_returned for earlier in earlier_refunds),
    )
