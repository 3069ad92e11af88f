from sqlalchemy import select

from klimis.catalog.models import Service, ServicePrice
from klimis.catalog.prices import record_base_prices
from klimis.database.context import enter_staff_context
from tests.support.responses import list_error_fields


def list_price_history(admin):
    """Return `(price, is_current)` for each stored price, the lowest first."""
    query = select(ServicePrice.price, ServicePrice.replaced_at.is_(None))
    with admin.open_sql_session() as session:
        return session.execute(query.order_by(ServicePrice.price)).all()


def get_sync_version(admin):
    with admin.open_sql_session() as session:
        return session.scalars(select(Service.sync_version)).one()


def set_branch_price(admin, service, branch, price):
    body = {"branchPrices": [{"branchId": branch.id, "price": price}]}
    return admin.patch(f"/services/{service.id}", json=body)


def test_new_service_has_its_price_in_the_history(admin):
    admin.post("/services", json={"name": "Shave", "price": 30_000})

    assert list_price_history(admin) == [(30_000, True)]


def test_price_change_keeps_the_earlier_price(admin, haircut):
    admin.patch(f"/services/{haircut.id}", json={"price": 60_000})

    assert list_price_history(admin) == [(50_000, False), (60_000, True)]


def test_unchanged_prices_add_no_history(shop, admin, haircut):
    service = set_branch_price(admin, haircut, shop.branch, 70_000).json()

    admin.patch(f"/services/{haircut.id}", json=service)

    assert list_price_history(admin) == [(50_000, True), (70_000, True)]


def test_branch_price_change_keeps_the_earlier_override(shop, admin, haircut):
    set_branch_price(admin, haircut, shop.branch, 70_000)

    set_branch_price(admin, haircut, shop.branch, 75_000)

    assert list_price_history(admin) == [(50_000, True), (70_000, False), (75_000, True)]


def test_base_price_change_keeps_the_overrides(shop, admin, haircut):
    set_branch_price(admin, haircut, shop.branch, 70_000)

    admin.patch(f"/services/{haircut.id}", json={"price": 60_000})

    service = admin.get(f"/services/{haircut.id}").json()
    assert service["branchPrices"] == [{"branchId": str(shop.branch.id), "price": 70_000}]


def change_branch_price(admin, service, branch, price):
    body = {"branchPriceChanges": [{"branchId": branch.id, "price": price}]}
    return admin.patch(f"/services/{service.id}", json=body).json()["branchPrices"]


def test_change_for_one_branch_keeps_the_price_of_another(shop, admin, haircut):
    set_branch_price(admin, haircut, shop.branch, 70_000)

    branch_prices = change_branch_price(admin, haircut, shop.add_branch(), 0)

    assert sorted(entry["price"] for entry in branch_prices) == [0, 70_000]


def test_change_to_null_removes_the_override(shop, admin, haircut):
    set_branch_price(admin, haircut, shop.branch, 70_000)

    assert change_branch_price(admin, haircut, shop.branch, None) == []


def test_empty_list_removes_the_overrides(shop, admin, haircut):
    set_branch_price(admin, haircut, shop.branch, 70_000)

    response = admin.patch(f"/services/{haircut.id}", json={"branchPrices": []})

    assert response.json()["branchPrices"] == []


def test_branch_price_change_gives_the_service_a_new_sync_version(shop, admin, haircut):
    earlier_version = get_sync_version(admin)

    set_branch_price(admin, haircut, shop.branch, 70_000)

    assert get_sync_version(admin) > earlier_version


def test_two_prices_for_one_branch_are_rejected(shop, admin, haircut):
    body = {"branchPrices": [{"branchId": shop.branch.id, "price": price} for price in (1, 2)]}

    response = admin.patch(f"/services/{haircut.id}", json=body)

    assert list_error_fields(response) == ["branchPrices"]


def test_branch_of_another_business_is_not_found(other_shop, admin, haircut):
    assert set_branch_price(admin, haircut, other_shop.branch, 70_000).status_code == 404


def test_bulk_change_replaces_only_the_given_services_prices(shop, admin):
    services = [shop.add_service(price=price) for price in (10, 20, 30)]

    with shop.begin_write() as session:
        context = enter_staff_context(session, business_id=shop.id, staff_id=admin.id)
        record_base_prices(context, prices={services[0].id: 11, services[1].id: 21})

    expected = [(10, False), (11, True), (20, False), (21, True), (30, True)]
    assert list_price_history(admin) == expected
