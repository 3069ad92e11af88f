from klimis.catalog.barber_prices import list_barber_prices
from klimis.catalog.models import Service
from klimis.catalog.schemas import ServiceRead
from klimis.database.context import RequestContext
from klimis.roles import Role
from klimis.staff.terms_access import filter_visible_barber_ids

HIDDEN_FIELDS = {
    Role.ADMIN: (),
    Role.CASHIER: ("cost",),
    Role.BARBER: ("cost", "commission_pct", "commission_amount"),
}


def serialize_service(context: RequestContext, service: Service) -> ServiceRead:
    """Return what the caller may see of `service`."""
    barber_ids = filter_visible_barber_ids(context, list(service.commissions_by_barber))
    barber_prices = list_barber_prices(service, visible_barber_ids=barber_ids)
    hidden_values = dict.fromkeys(HIDDEN_FIELDS[context.caller.role])
    return ServiceRead.model_validate(service).model_copy(
        update={"barber_prices": barber_prices, **hidden_values}
    )
