"""Who receives costs and commission terms."""

import pytest

from klimis.roles import Role
from tests.support.responses import list_values
from tests.support.sales import build_line
from tests.support.sync import pull_page
from tests.support.terms import set_barber_terms


@pytest.fixture
def other_barber(shop):
    branch_ids = [shop.add_branch().id]
    return shop.add_member(Role.BARBER, name="Made", branch_ids=branch_ids, commission_pct=50)


@pytest.fixture(autouse=True)
def pomade(shop, admin, barber, other_barber):
    product = shop.add_product(cost=40_000, commission_amount=5_000)
    admin.patch(f"/staff/{barber.id}", json={"commissionPct": 45}).raise_for_status()
    set_barber_terms(admin, product, barber, commissionAmount=7_000)
    set_barber_terms(admin, product, other_barber, commissionAmount=9_000)
    return product


@pytest.fixture
def counter(shop):
    return shop.add_counter()


def list_own_amounts(page):
    [product] = page["services"]
    return sorted(list_values(product["barberPrices"], "commissionAmount"))


def list_overrides(page):
    return sorted(filter(None, list_values(page["staff"], "commissionPct")))


@pytest.mark.parametrize(
    ("member_fixture", "expected_amounts", "expected_overrides"),
    [
        ("admin", [7_000, 9_000], [45, 50]),
        ("cashier", [7_000], [45]),
        ("counter", [7_000], [45]),
        ("barber", [], []),
    ],
)
def test_pull_holds_the_barbers_terms_of_the_callers_branch(
    request, member_fixture, expected_amounts, expected_overrides
):
    page = pull_page(request.getfixturevalue(member_fixture))

    assert (list_own_amounts(page), list_overrides(page)) == (expected_amounts, expected_overrides)


def test_barber_receives_no_rates_of_items(barber):
    [product] = pull_page(barber)["services"]

    assert (product["commissionPct"], product["commissionAmount"]) == (None, None)


def test_terms_follow_a_barber_into_the_branch(shop, admin, cashier, other_barber):
    first_page = pull_page(cashier)

    admin.patch(f"/staff/{other_barber.id}", json={"branchIds": [shop.branch.id]})

    assert list_own_amounts(pull_page(cashier, first_page)) == [7_000, 9_000]


@pytest.mark.parametrize(
    ("member_fixture", "expected"), [("admin", 40_000), ("cashier", None), ("barber", None)]
)
def test_only_an_admin_receives_the_cost(request, pomade, member_fixture, expected):
    member = request.getfixturevalue(member_fixture)

    products = [
        *pull_page(member)["services"],
        *member.get("/services").json()["items"],
        member.get(f"/services/{pomade.id}").json(),
    ]

    assert list_values(products, "cost") == [expected] * 3


def test_sale_does_not_reveal_the_cost(post_sale, pomade):
    assert "cost" not in post_sale(lines=[build_line(pomade)]).raise_for_status().text.lower()
