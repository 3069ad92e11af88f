from tests.support.responses import get_success_body, list_error_fields, pick_fields
from tests.support.terms import set_barber_terms, update_service


def list_terms(service):
    return sorted(pick_fields(service["barberPrices"], "price", "commissionAmount"))


def test_new_service_stores_a_barbers_terms(admin, barber):
    entry = {"staffId": barber.id, "price": 70_000, "commissionAmount": 30_000}
    body = {"name": "Fade", "price": 50_000, "barberPrices": [entry]}

    assert list_terms(get_success_body(admin.post("/services", json=body))) == [(70_000, 30_000)]


def test_change_keeps_the_other_barbers(admin, haircut, barber):
    set_barber_terms(admin, haircut, barber, price=70_000)

    service = set_barber_terms(admin, haircut, admin, price=90_000)

    assert list_terms(service) == [(70_000, None), (90_000, None)]


def test_change_keeps_the_field_that_it_omits(admin, haircut, barber):
    set_barber_terms(admin, haircut, barber, price=70_000, commissionAmount=30_000)

    assert list_terms(set_barber_terms(admin, haircut, barber, price=None)) == [(None, 30_000)]


def test_empty_list_removes_every_barbers_terms(admin, haircut, barber):
    set_barber_terms(admin, haircut, barber, price=70_000, commissionAmount=30_000)

    assert update_service(admin, haircut, barberPrices=[])["barberPrices"] == []


def test_new_base_price_keeps_a_barbers_price(admin, haircut, barber):
    set_barber_terms(admin, haircut, barber, price=70_000)
    update_service(admin, haircut, price=55_000)

    assert list_terms(admin.get(f"/services/{haircut.id}").json()) == [(70_000, None)]


def test_repeated_barber_is_rejected(admin, haircut, barber):
    body = {"barberPrices": [{"staffId": barber.id, "price": 70_000}] * 2}

    assert list_error_fields(admin.patch(f"/services/{haircut.id}", json=body)) == ["barberPrices"]


def test_barber_of_another_business_is_rejected(admin, haircut, other_shop):
    body = {"barberPrices": [{"staffId": other_shop.admin.id, "commissionAmount": 1}]}

    assert admin.patch(f"/services/{haircut.id}", json=body).status_code == 404
