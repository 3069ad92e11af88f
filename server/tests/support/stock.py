from tests.support.responses import get_success_body


def get_level(shop):
    levels = get_success_body(shop.admin.get("/sync"))["stockLevels"]
    return next(level for level in levels if level["branchId"] == str(shop.branch.id))


def get_quantity(shop):
    return get_level(shop)["quantity"]
