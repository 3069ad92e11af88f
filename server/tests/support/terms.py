from tests.support.responses import get_success_body


def update_service(admin, service, **fields):
    return get_success_body(admin.patch(f"/services/{service.id}", json=fields))


def set_barber_terms(admin, service, barber, **terms):
    return update_service(admin, service, barberPriceChanges=[{"staffId": barber.id, **terms}])
