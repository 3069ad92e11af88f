from uuid import UUID

from klimis.catalog.models import Service, ServiceType
from klimis.catalog.prices import change_branch_prices, record_base_prices, replace_branch_prices
from klimis.catalog.schemas import ServiceCreate, ServiceUpdate
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.text import normalize_name


def get_service(context: RequestContext, *, service_id: UUID) -> Service:
    service = context.get_record(Service, service_id)
    if service.deleted:
        raise NotFoundError
    return service


def save_service(context: RequestContext, service: Service) -> None:
    service.normalized_name = normalize_name(service.name)
    if service.type is not ServiceType.PRODUCT:
        service.track_stock = False
    context.session.add(service)
    context.session.flush()


def create_service(context: RequestContext, *, values: ServiceCreate) -> tuple[Service, bool]:
    """Return the service with `values.id`, and whether this call created it."""
    if stored_service := context.find_record(Service, values.id):
        return stored_service, False

    service = Service(
        business_id=context.business_id, **values.model_dump(exclude={"branch_prices"})
    )
    save_service(context, service)
    record_base_prices(context, prices={service.id: service.price})
    replace_branch_prices(
        context, service=service, branch_prices=values.branch_prices, is_new_service=True
    )
    return service, True


def update_service(context: RequestContext, *, service_id: UUID, values: ServiceUpdate) -> Service:
    service = get_service(context, service_id=service_id)
    previous_price = service.price
    service.apply_changes(
        values.model_dump(exclude={"branch_prices", "branch_price_changes"}, exclude_unset=True)
    )
    save_service(context, service)
    if service.price != previous_price:
        record_base_prices(context, prices={service.id: service.price})
    if "branch_prices" in values.model_fields_set:
        replace_branch_prices(context, service=service, branch_prices=values.branch_prices)
    if "branch_price_changes" in values.model_fields_set:
        change_branch_prices(context, service=service, changes=values.branch_price_changes)
    return service
