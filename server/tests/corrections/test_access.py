"""Checks the row policies of the corrections' tables in SQL."""

import pytest
from sqlalchemy import func, select

from klimis.payroll.models import PayCorrection
from klimis.transactions.corrections import SaleCorrection
from klimis.transactions.refunds import Refund, RefundLine
from tests.support.corrections import correct_sale, refund_items


@pytest.mark.parametrize(
    ("member_name", "expected"),
    [
        ("cashier", [Refund, RefundLine]),
        ("barber", [RefundLine, PayCorrection]),
        ("other_cashier", []),
        ("other_barber", []),
    ],
)
def test_only_the_people_concerned_read_the_changes_to_a_past_sale(
    request, admin, shift, past_sale, member_name, expected
):
    correct_sale(admin, past_sale, method="qris")
    refund_items(admin, past_sale, shiftId=shift["id"])

    with request.getfixturevalue(member_name).open_sql_session() as session:
        readable_models = [
            model
            for model in (SaleCorrection, Refund, RefundLine, PayCorrection)
            if session.scalar(select(func.count()).select_from(model))
        ]

    assert readable_models == expected
