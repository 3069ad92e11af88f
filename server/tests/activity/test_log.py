from uuid import uuid4

from tests.support import corrections, payroll, reviews
from tests.support.activity import get_changes, list_activity
from tests.support.imports import import_file
from tests.support.responses import get_success_body
from tests.support.sales import record_cash_movement, void_sale


def test_plain_sale_logs_nothing(shop, create_sale):
    create_sale()

    assert list_activity(shop) == []


def test_void_names_the_admin_the_sale_and_the_reason(shop, admin, create_sale):
    sale = void_sale(admin, create_sale(), reason="Entered twice")

    [event] = list_activity(shop)

    assert (event["type"], event["staffId"]) == ("void", str(admin.id))
    assert (event["recordId"], event["reason"]) == (sale["id"], "Entered twice")


def test_repeated_void_is_logged_once(shop, admin, create_sale):
    sale = create_sale()

    void_sale(admin, sale)
    void_sale(admin, sale)

    assert len(list_activity(shop)) == 1


def test_correction_has_both_values(shop, admin, create_sale):
    corrections.correct_sale(admin, create_sale(), method="qris")

    [event] = list_activity(shop, type="correction")

    assert get_changes(event) == {"method": ("cash", "qris")}


def test_refund_and_its_void_are_logged(shop, admin, create_sale):
    corrections.void_refund(admin, corrections.refund_items(admin, create_sale()))

    events = [(event["type"], event["amount"]) for event in list_activity(shop)]

    assert events == [("void", 50_000), ("refund", 50_000)]


def test_voided_cash_movement_is_logged(shop, admin, cashier, shift):
    corrections.void_cash_movement(admin, record_cash_movement(cashier, shift))

    [event] = list_activity(shop)

    assert (event["recordType"], event["shiftId"]) == ("cash_movement", shift["id"])


def test_review_decision_is_logged(shop, admin, cashier, build_haircut_sale):
    review = reviews.upload_review(cashier, shop.branch, "sale", build_haircut_sale())

    reviews.post_discard(admin, review).raise_for_status()

    [event] = list_activity(shop, type="review_decision")
    assert get_changes(event) == {"status": ("pending", "discarded")}


def test_stock_count_has_both_quantities(shop, admin):
    product = shop.add_product(track_stock=True)
    for reason, quantity in (("receive", 10), ("count", 7)):
        body = {"id": uuid4(), "serviceId": product.id, "branchId": shop.branch.id}
        admin.post("/stock-movements", json=body | {"reason": reason, "quantity": quantity})

    [event] = list_activity(shop)

    assert get_changes(event) == {"quantity": (10, 7)}


def test_one_save_is_logged_under_each_type_that_it_concerns(shop, admin, haircut):
    admin.patch(f"/services/{haircut.id}", json={"price": 60_000, "commissionPct": 45})

    assert {event["type"]: get_changes(event) for event in list_activity(shop)} == {
        "price_change": {"price": (50_000, 60_000)},
        "rate_change": {"commissionPct": (40, 45)},
    }


def test_repeated_save_is_logged_once(shop, admin):
    for _ in range(2):
        admin.patch("/business", json={"pointValue": 200})

    assert [get_changes(event) for event in list_activity(shop)] == [{"pointValue": (100, 200)}]


def test_branch_price_is_logged_when_set_changed_and_removed(shop, admin, haircut):
    for price in (55_000, 60_000, None):
        changes = [{"branchId": shop.branch.id, "price": price}]
        admin.patch(f"/services/{haircut.id}", json={"branchPriceChanges": changes})

    prices = [get_changes(event)["price"] for event in list_activity(shop)]

    assert prices == [(60_000, None), (55_000, 60_000), (None, 55_000)]


def test_role_change_is_logged(shop, admin, cashier):
    admin.patch(f"/staff/{cashier.id}", json={"role": "admin"})

    [event] = list_activity(shop, type="role_change")

    assert (event["staffName"], event["recordName"]) == ("Raka", "Sari")
    assert get_changes(event)["role"] == ("cashier", "admin")


def test_pay_rate_change_has_both_rates(shop, admin, barber):
    payroll.set_pay_rates(admin, barber, daily_allowance=20_000)
    payroll.set_pay_rates(admin, barber, daily_allowance=25_000)

    latest_event = list_activity(shop, type="rate_change")[0]

    assert get_changes(latest_event)["dailyAllowance"] == (20_000, 25_000)


def test_pin_change_is_logged_without_its_values(shop, admin, cashier):
    admin.put(f"/staff/{cashier.id}/pin", json={"pin": "4827"}).raise_for_status()

    [change] = [row for event in list_activity(shop) for row in event["changes"]]

    assert (change["isSecret"], change["oldValue"], change["newValue"]) == (True, None, None)


def test_import_is_one_event_with_its_price_changes(shop, admin, haircut):
    import_file(admin, b"name,price\nHaircut,60000\nShave,30000\nWash,20000\n", "services")

    [event] = list_activity(shop)

    assert get_changes(event) == {
        "createCount": (None, 2),
        "updateCount": (None, 1),
        "price": (50_000, 60_000),
    }


def test_filters_by_person(shop, admin, cashier, create_sale):
    create_sale(manualDiscount=50_000, total=0)
    void_sale(admin, create_sale())

    assert [event["type"] for event in list_activity(shop, staff=cashier.id)] == ["large_discount"]


def test_filters_by_branch(shop, admin, create_sale):
    other_branch = shop.add_branch()
    void_sale(admin, create_sale())
    admin.patch(f"/branches/{other_branch.id}", json={"name": "Sanur"})

    events = list_activity(shop, branch=other_branch.id)

    assert [event["recordName"] for event in events] == ["Sanur"]


def test_flags_continue_on_the_next_page(shop, admin, create_sale):
    first_sale, _ = [create_sale(manualDiscount=50_000, total=0) for _ in range(2)]
    params = {"flaggedOnly": True, "limit": 1}
    cursor = get_success_body(admin.get("/activity", params=params))["nextCursor"]

    [event] = list_activity(shop, cursor=cursor, **params)

    assert event["recordId"] == first_sale["id"]
