from uuid import UUID

from klimis.catalog.barber_prices import (
    build_barber_commissions,
    change_barber_prices,
    replace_barber_prices,
)
from klimis.catalog.models import Service, ServiceType
from klimis.catalog.prices import change_branch_prices, record_base_prices, replace_branch_prices
from klimis.catalog.schemas import ServiceCreate, ServiceUpdate
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.pictures.models import PictureKind
from klimis.pictures.service import validate_picture_id
from klimis.text import normalize_name

OVERRIDE_FIELDS = {"branch_prices", "branch_price_changes", "barber_prices", "barber_price_changes"}


def get_service(context: RequestContext, *, service_id: UUID) -> Service:
    service = context.get_record(Service, service_id)
    if service.deleted:
        raise NotFoundError
    return service


def save_service(context: RequestContext, service: Service) -> None:
    service.normalized_name = normalize_name(service.name)
    if service.type is not ServiceType.PRODUCT:
        service.track_stock = False
        service.cost = None
    context.session.add(service)
    context.session.flush()


def create_service(context: RequestContext, *, values: ServiceCreate) -> tuple[Service, bool]:
    """Return the service with `values.id`, and whether this call created it."""
    if stored_service := context.find_record(Service, values.id):
        return stored_service, False

    validate_picture_id(context, values.picture_id, kind=PictureKind.ITEM)
    service = Service(
        business_id=context.business_id,
        # Part of the first version, so that a sale dated before it by a slow clock gets them.
        barber_commissions=build_barber_commissions(values.barber_prices),
        **values.model_dump(exclude=OVERRIDE_FIELDS),
    )
    save_service(context, service)
    record_base_prices(context, prices={service.id: service.price})
    replace_branch_prices(
        context, service=service, branch_prices=values.branch_prices, is_new_service=True
    )
    replace_barber_prices(
        context, service=service, barber_prices=values.barber_prices, is_new_service=True
    )
    return service, True


def update_service(context: RequestContext, *, service_id: UUID, values: ServiceUpdate) -> Service:
    service = get_service(context, service_id=service_id)
    validate_picture_id(context, values.picture_id, kind=PictureKind.ITEM)
    previous_price = service.price
    service.apply_changes(values.model_dump(exclude=OVERRIDE_FIELDS, exclude_unset=True))
    save_service(context, service)
    if service.price != previous_price:
        record_base_prices(context, prices={service.id: service.price})
    if "branch_prices" in values.model_fields_set:
        replace_branch_prices(context, service=service, branch_prices=values.branch_prices)
    if "branch_price_changes" in values.model_fields_set:
        change_branch_prices(context, service=service, changes=values.branch_price_changes)
    if "barber_prices" in values.model_fields_set:
        replace_barber_prices(context, service=service, barber_prices=values.barber_prices)
    if "barber_price_changes" in values.model_fields_set:
        change_barber_prices(context, service=service, changes=values.barber_price_changes)
    return service
