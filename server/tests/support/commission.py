from uuid import uuid4

from klimis.checkout.terms import BarberTerms, SaleTerms, ServiceTerms

SERVICE_ID, BARBER_ID = uuid4(), uuid4()


def calculate_case_commission(line, net_amount):
    """Return the commission on a line of a shared case, which also holds its terms."""
    own_amount = line.get("barberCommissionAmount")
    service = ServiceTerms(
        name="Haircut",
        type=line.get("type", "service"),
        is_open_price=False,
        cost=None,
        commission_pct=line["commissionPct"],
        commission_amount=line.get("commissionAmount"),
        barber_commissions={} if own_amount is None else {BARBER_ID: own_amount},
        track_stock=False,
    )
    barber = BarberTerms(
        name="Dimas",
        commission_pct=line.get("commissionOverridePct"),
        override_applies_to_products=line.get("overrideAppliesToProducts", True),
    )
    terms = SaleTerms(loyalty=None, services={SERVICE_ID: service}, barbers={BARBER_ID: barber})
    barber_id = BARBER_ID if line.get("hasBarber", True) else None
    rate = terms.get_line_terms(service_id=SERVICE_ID, barber_id=barber_id).commission_rate
    return rate.calculate_amount(qty=line["qty"], net_amount=net_amount)
