from tests.support.responses import get_success_body


def set_shared_drawer(shop, *, is_shared):
    body = {"sharedDrawer": is_shared}
    return get_success_body(shop.admin.patch(f"/branches/{shop.branch.id}", json=body))
