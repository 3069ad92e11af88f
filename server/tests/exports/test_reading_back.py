"""The customer and item exports are files that Import reads."""

from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from klimis.roles import Role
from tests.support.imports import (
    get_counts,
    import_file,
    list_codes,
    list_stock,
    list_stored_fields,
)
from tests.support.reports import download_export
from tests.support.responses import get_success_body

VISIT_TIME = datetime(2025, 3, 4, 20, 30, tzinfo=UTC)


@pytest.fixture
def _awkward_records(shop):
    shop.add_customer(name='Budi; "Bos", S.Kom', phone="+6281200000001", points_balance=1_250)
    shop.add_customer(name="=Andi", phone="+6591234567", notes="- fade\n- no gel")
    shop.add_customer(name="'=Ma'ruf", points_balance=-5, archived=True)
    shop.add_service(name="+Crème, bath", category="@Spa", commission_pct=Decimal("12.5"))
    shop.add_product(name="Pomade", commission_pct=Decimal("0.5"), archived=True)
    shop.add_product(name="Sample", price=0, cost=0, commission_pct=0, commission_amount=0)


@pytest.mark.parametrize("language", ["en", "id"])
@pytest.mark.parametrize("export_type", ["customers", "services"])
@pytest.mark.usefixtures("_awkward_records")
class TestAwkwardText:
    def test_recreates_the_records_in_another_business(
        self, shop, other_shop, export_type, language
    ):
        content = download_export(shop, export_type, language=language)

        import_file(other_shop.admin, content, export_type).raise_for_status()

        assert download_export(other_shop, export_type, language=language) == content

    def test_changes_nothing_in_the_same_business(self, shop, export_type, language):
        content = download_export(shop, export_type, language=language)

        assert get_counts(import_file(shop.admin, content, export_type)) == (0, 0, 3)


@pytest.mark.parametrize("language", ["en", "id"])
def test_customer_keeps_their_visits(shop, other_shop, language):
    times = dict.fromkeys(["last_visit_at", "last_messaged_at", "created_at"], VISIT_TIME)
    shop.add_customer(visit_count=14, total_spent=910_000, **times)

    import_file(other_shop.admin, download_export(shop, "customers", language=language))

    field_names = "visitCount", "totalSpent", "lastVisitAt", "lastMessagedAt", "createdAt"
    assert list_stored_fields(other_shop.admin, "/customers", *field_names) == [
        (14, 910_000, *["2025-03-04T20:30:00Z"] * 3)
    ]


@pytest.fixture
def _product_with_every_term(shop, admin, barber):
    second_branch = shop.add_branch()
    body = {
        "name": "Pomade",
        "type": "product",
        "price": 85_000,
        "isOpenPrice": True,
        "cost": 52_000,
        "commissionAmount": 5_000,
        "trackStock": True,
        "lowStockThreshold": 6,
        "branchPrices": [{"branchId": second_branch.id, "price": 90_000}],
        "barberPrices": [{"staffId": barber.id, "price": 95_000, "commissionAmount": 7_000}],
    }
    product = get_success_body(admin.post("/services", json=body))
    for branch, quantity in ((shop.branch, 12), (second_branch, 4)):
        movement = {
            "id": uuid4(),
            "serviceId": product["id"],
            "branchId": branch.id,
            "quantity": quantity,
            "reason": "receive",
        }
        get_success_body(admin.post("/stock-movements", json=movement))


@pytest.mark.usefixtures("_product_with_every_term")
class TestProductWithEveryTerm:
    @pytest.mark.parametrize("language", ["en", "id"])
    def test_keeps_its_terms(self, shop, other_shop, language):
        branch = other_shop.add_branch()
        barber = other_shop.add_member(Role.BARBER, name="Dimas")

        content = download_export(shop, "services", language=language)
        import_file(other_shop.admin, content, "services")

        expected = {
            "isOpenPrice": True,
            "cost": 52_000,
            "commissionAmount": 5_000,
            "trackStock": True,
            "lowStockThreshold": 6,
            "branchPrices": [{"branchId": str(branch.id), "price": 90_000}],
            "barberPrices": [
                {"staffId": str(barber.id), "price": 95_000, "commissionAmount": 7_000}
            ],
        }
        stored_fields = list_stored_fields(other_shop.admin, "/services", *expected)
        assert stored_fields == [tuple(expected.values())]

    @pytest.mark.parametrize("language", ["en", "id"])
    def test_keeps_the_stock_of_each_branch(self, shop, other_shop, language):
        second_branch = other_shop.add_branch()

        content = download_export(shop, "services", language=language)
        import_file(other_shop.admin, content, "services")

        assert list_stock(other_shop.admin, other_shop.branch) == [("Pomade", 12)]
        assert list_stock(other_shop.admin, second_branch) == [("Pomade", 4)]

    def test_stock_of_an_unknown_branch_goes_to_the_default_one(self, shop, other_shop):
        import_file(other_shop.admin, download_export(shop, "services"), "services")

        assert list_stock(other_shop.admin, other_shop.branch) == [("Pomade", 16)]

    def test_unknown_barber_and_branch_are_each_named_once(self, shop, other_shop):
        response = import_file(other_shop.admin, download_export(shop, "services"), "services")

        assert list_codes(response, "warnings") == [(2, "unknown_branch"), (2, "unknown_barber")]

    def test_barber_who_is_added_later_gets_their_terms_from_a_second_import(
        self, shop, other_shop
    ):
        content = download_export(shop, "services")
        import_file(other_shop.admin, content, "services")
        barber = other_shop.add_member(Role.BARBER, name="Dimas")

        import_file(other_shop.admin, content, "services")

        assert list_stored_fields(other_shop.admin, "/services", "barberPrices") == [
            ([{"staffId": str(barber.id), "price": 95_000, "commissionAmount": 7_000}],)
        ]
