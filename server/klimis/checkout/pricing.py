"""The arithmetic of a sale, without I/O. Every amount is in whole rupiah."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from klimis.checkout import errors
from klimis.errors import ApiError
from klimis.money import calculate_percentage
from klimis.vouchers.models import Voucher, VoucherKind


@dataclass(frozen=True)
class Redemption:
    point_count: int
    point_value: int
    # None for a walk-in.
    points_balance: int | None

    @property
    def amount(self) -> int:
        return self.point_count * self.point_value


@dataclass(frozen=True)
class PricingInput:
    subtotal: int
    manual_discount: int
    voucher: Voucher | None
    redemption: Redemption
    business_date: date
    # The customer's. None for a walk-in.
    used_voucher_ids: Sequence[UUID] | None = None


@dataclass(frozen=True)
class Totals:
    subtotal: int
    manual_discount: int
    # None also for a voucher that takes nothing off, which stays unused.
    voucher: Voucher | None
    voucher_discount: int
    points_redeemed: int
    points_discount: int

    @property
    def total(self) -> int:
        return self.subtotal - self.manual_discount - self.voucher_discount - self.points_discount


def find_voucher_error(voucher: Voucher, *, subtotal: int, business_date: date) -> ApiError | None:
    if voucher.deleted or not voucher.active:
        return errors.VoucherInactiveError()
    if business_date < voucher.valid_from:
        return errors.VoucherNotStartedError(valid_from=voucher.valid_from)
    if business_date > voucher.valid_to:
        return errors.VoucherExpiredError(valid_to=voucher.valid_to)
    if voucher.max_uses is not None and voucher.used_count >= voucher.max_uses:
        return errors.VoucherUsedUpError()
    if subtotal < voucher.min_spend:
        return errors.SubtotalBelowMinSpendError(min_spend=voucher.min_spend)
    return None


def find_customer_limit_error(sale: PricingInput) -> ApiError | None:
    if sale.voucher is None or not sale.voucher.once_per_customer:
        return None
    if sale.used_voucher_ids is None:
        return errors.VoucherRequiresCustomerError()
    return errors.VoucherAlreadyUsedError() if sale.voucher.id in sale.used_voucher_ids else None


def find_redemption_error(redemption: Redemption) -> ApiError | None:
    if redemption.point_count == 0:
        return None
    if redemption.point_value == 0:
        return errors.PointsDisabledError()
    if redemption.points_balance is None:
        return errors.PointsRequireCustomerError()
    if redemption.point_count > redemption.points_balance:
        return errors.PointsExceedBalanceError(
            points_redeemed=redemption.point_count, points_balance=redemption.points_balance
        )
    return None


def calculate_voucher_discount(voucher: Voucher | None, remaining_amount: int) -> int:
    if voucher is None:
        return 0
    if voucher.kind is VoucherKind.PERCENT:
        return calculate_percentage(remaining_amount, voucher.value)
    return min(int(voucher.value), remaining_amount)


def calculate_totals(sale: PricingInput) -> Totals:
    """Apply the manual discount, the voucher and the points in that order, or raise ApiError."""
    voucher_error = sale.voucher and find_voucher_error(
        sale.voucher, subtotal=sale.subtotal, business_date=sale.business_date
    )
    redemption_error = find_redemption_error(sale.redemption)
    if error := voucher_error or find_customer_limit_error(sale) or redemption_error:
        raise error

    manual_discount = min(sale.manual_discount, sale.subtotal)
    voucher_discount = calculate_voucher_discount(sale.voucher, sale.subtotal - manual_discount)
    remaining_amount = sale.subtotal - manual_discount - voucher_discount
    if sale.redemption.amount > remaining_amount:
        raise errors.PointsExceedTotalError(
            points_redeemed=sale.redemption.point_count,
            max_points=remaining_amount // sale.redemption.point_value,
        )
    return Totals(
        subtotal=sale.subtotal,
        manual_discount=manual_discount,
        voucher=sale.voucher if voucher_discount else None,
        voucher_discount=voucher_discount,
        points_redeemed=sale.redemption.point_count,
        points_discount=sale.redemption.amount,
    )


def reconcile_totals(sale: PricingInput, *, paid_total: int) -> Totals:
    """Return totals that end at `paid_total`, whatever the voucher and loyalty rules are now.

    A voucher or redemption that is still allowed covers as much of the difference from the
    subtotal as it is worth. The rest becomes the manual discount.
    """
    if paid_total > sale.subtotal:
        raise errors.TotalMismatchError(total=paid_total, expected_total=sale.subtotal)

    voucher = None if find_customer_limit_error(sale) else sale.voucher
    if voucher and find_voucher_error(
        voucher, subtotal=sale.subtotal, business_date=sale.business_date
    ):
        voucher = None
    redeemable_amount = 0 if find_redemption_error(sale.redemption) else sale.redemption.amount

    total_discount = sale.subtotal - paid_total
    entered_discount = min(sale.manual_discount, total_discount)
    voucher_discount = min(
        calculate_voucher_discount(voucher, sale.subtotal - entered_discount),
        total_discount - entered_discount,
    )
    points_discount = min(redeemable_amount, total_discount - entered_discount - voucher_discount)
    return Totals(
        subtotal=sale.subtotal,
        manual_discount=total_discount - voucher_discount - points_discount,
        voucher=voucher if voucher_discount else None,
        voucher_discount=voucher_discount,
        points_redeemed=sale.redemption.point_count if points_discount else 0,
        points_discount=points_discount,
    )


def allocate_total(total: int, line_amounts: Sequence[int]) -> list[int]:
    """Split `total` in proportion to `line_amounts` by largest remainder, ties to lower indexes."""
    subtotal = sum(line_amounts)
    if subtotal == 0:
        return [0] * len(line_amounts)

    shares = [total * amount // subtotal for amount in line_amounts]
    remainders = [total * amount % subtotal for amount in line_amounts]
    ranked_indexes = sorted(range(len(shares)), key=lambda index: (-remainders[index], index))
    for index in ranked_indexes[: total - sum(shares)]:
        shares[index] += 1
    return shares


def calculate_points_earned(total: int, *, points_per_amount: int, has_customer: bool) -> int:
    """A walk-in earns nothing, and a `points_per_amount` of 0 turns earning off."""
    return total // points_per_amount if has_customer and points_per_amount else 0
