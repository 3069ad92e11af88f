from tests.support.sales import list_sales


def list_sale_counters(member, **params):
    """Return the counters of the listed sales' receipt numbers, in ascending order."""
    return sorted(int(sale["receiptNo"].split("-")[-1]) for sale in list_sales(member, **params))
