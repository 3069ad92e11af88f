from uuid import uuid4

import pytest

from tests.support.sales import build_line


@pytest.fixture
def pomade(shop):
    return shop.add_product(track_stock=True)


@pytest.fixture
def post_movement(shop, admin, pomade):
    def send_movement(reason, quantity, **fields):
        body = {"id": uuid4(), "serviceId": pomade.id, "branchId": shop.branch.id}
        body |= {"reason": reason, "quantity": quantity} | fields
        return admin.post("/stock-movements", json=body)

    return send_movement


@pytest.fixture
def sell_pomade(create_sale, pomade):
    return lambda qty, **fields: create_sale(lines=[build_line(pomade, qty=qty)], **fields)
