import codecs
from datetime import UTC, datetime, time, timedelta
from decimal import Decimal

import pytest

from klimis.attendance.models import Attendance
from klimis.exports.service import ExportType
from tests.support.reports import EXPORT_PATH, build_range, download_export, list_export_rows
from tests.support.responses import pick_fields
from tests.support.sales import build_line, open_shift, record_cash_movement, record_sale, void_sale

for_each_language = pytest.mark.parametrize("language", ["en", "id"])


def add_attendance(shop, staff, *, business_date, clock_out=None):
    shop.insert_record(
        Attendance,
        staff_id=staff.id,
        branch_id=shop.branch.id,
        business_date=business_date,
        clock_in=datetime.combine(business_date, time(2), UTC),
        clock_out=clock_out,
        in_lat=0,
        in_lng=0,
        distance_m=12,
    )


def test_default_export_has_one_row_per_paid_sale(shop, create_sale):
    paid_sale = create_sale()
    void_sale(shop.admin, create_sale())

    response = shop.admin.get(EXPORT_PATH, params=build_range(shop.today))

    _header, *rows = response.text.splitlines()
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert [row.split(",")[0] for row in rows] == [paid_sale["receiptNo"]]


@for_each_language
@pytest.mark.parametrize("export_type", ExportType)
def test_empty_export_has_a_byte_order_mark_and_a_header(shop, export_type, language):
    content = download_export(shop, export_type, language=language)

    assert content.startswith(codecs.BOM_UTF8)
    assert content.count(b"\r\n") == 1


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Crème,,Service,1250000,30,12.5%,No,,No,,No,,,,,,"),
        ("id", "Crème;;Layanan;1250000;30;12,5%;Tidak;;Tidak;;Tidak;;;;;;"),
    ],
)
def test_row_follows_the_language(shop, language, expected):
    shop.add_service(name="Crème", price=1_250_000, commission_pct=Decimal("12.5"))

    content = download_export(shop, "services", language=language)

    assert content.decode().splitlines()[1] == expected


def test_times_are_in_the_time_zone_of_the_branch(shop, admin):
    local_date = shop.today - timedelta(days=2)
    created_at = datetime.combine(local_date - timedelta(days=1), time(15, 30), UTC)
    shift = open_shift(admin, shop.add_branch(time_zone="Asia/Jayapura"), openedAt=created_at)
    record_sale(admin, shift, [build_line(shop.add_product())], createdAt=created_at)

    [row] = list_export_rows(shop, "sales", **build_range(local_date))

    assert (row["Date"], row["Time"]) == (str(local_date), f"{local_date} 00:30:00")


@pytest.mark.parametrize(
    "export_type", sorted(set(ExportType) - {ExportType.CUSTOMERS, ExportType.SERVICES})
)
class TestScope:
    @pytest.fixture(autouse=True)
    def _add_one_record_of_each_type(self, shop, cashier, shift, create_sale):
        create_sale()
        record_cash_movement(cashier, shift)
        add_attendance(shop, cashier, business_date=shop.today)

    def test_export_includes_its_branch(self, shop, export_type):
        assert len(list_export_rows(shop, export_type, branch=shop.branch.id)) == 1

    def test_export_excludes_other_branches(self, shop, export_type):
        assert list_export_rows(shop, export_type, branch=shop.add_branch().id) == []

    def test_export_excludes_other_dates(self, shop, export_type):
        assert list_export_rows(shop, export_type, **build_range("2025-03-01")) == []


def test_phone_keeps_its_leading_zero(shop):
    shop.add_customer(phone="+6281200000001")

    assert list_export_rows(shop, "customers")[0]["Phone"] == "0812-0000-0001"


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1"])
def test_text_that_begins_like_a_formula_stays_text(shop, create_sale, name):
    create_sale(customerId=shop.add_customer(name=name).id)

    assert list_export_rows(shop, "sales")[0]["Customer"] == f"'{name}"


def test_cash_out_is_a_negative_number_with_its_recipient(shop, cashier, barber, shift):
    record_cash_movement(cashier, shift, category="salary_advance", staffId=barber.id)

    rows = pick_fields(list_export_rows(shop, "cash_movements"), "Category", "Amount", "Recipient")

    assert rows == [("Salary advance", "-20000", "Dimas")]


def test_open_shift_has_running_totals_and_no_count(shop, create_sale):
    create_sale()

    rows = list_export_rows(shop, "shifts")

    assert pick_fields(rows, "Expected cash", "Counted cash", "Closed") == [("150000", "", "")]


def test_attendance_counts_no_minutes_without_a_clock_out(shop, barber):
    clock_out = datetime(2025, 3, 3, 10, 30, tzinfo=UTC)
    add_attendance(shop, barber, business_date=clock_out.date(), clock_out=clock_out)
    add_attendance(shop, barber, business_date=clock_out.date() + timedelta(days=1))

    rows = list_export_rows(shop, "attendance", **build_range("2025-03-03", "2025-03-04"))

    assert pick_fields(rows, "Clock out", "Minutes worked", "Status") == [
        ("2025-03-03 17:30:00", "510", "Complete"),
        ("", "0", "Missing clock-out"),
    ]
