from sqlalchemy import select

from klimis.database.context import enter_staff_context
from klimis.shift_closing.summary import calculate_summary
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.schemas import ShiftSummaryRead
from klimis.transactions.models import Transaction


def test_ledger_of_release_1_0_sums_to_each_stored_shift_summary(shared_client):
    with shared_client.app.state.session_factory() as session:
        voided_sale = session.scalar(select(Transaction).filter_by(voided_after_close=True))
        context = enter_staff_context(
            session, business_id=voided_sale.business_id, staff_id=voided_sale.voided_by_id
        )
        shifts = session.scalars(select(Shift).filter_by(status=ShiftStatus.CLOSED)).all()

        summaries = [
            calculate_summary(context, shift=shift, counted_cash=shift.latest_counted_cash)
            for shift in shifts
        ]

    assert summaries == [ShiftSummaryRead.model_validate(shift.latest_summary) for shift in shifts]
    assert any(summary.voided_sale_cash for summary in summaries)
