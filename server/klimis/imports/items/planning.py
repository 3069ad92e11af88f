"""Plans what a file changes about services and products."""

from collections.abc import Iterator, Mapping
from decimal import Decimal
from operator import itemgetter
from uuid import UUID, uuid4

from sqlalchemy import select

from klimis.catalog.models import DEFAULT_LOW_STOCK_THRESHOLD, Service, ServicePrice, ServiceType
from klimis.database.bulk import ColumnValues
from klimis.database.context import RequestContext
from klimis.imports.changes import Change, build_any_filter, load_values
from klimis.imports.findings import CategoryGaps, Findings
from klimis.imports.items.owners import OwnerAmounts, Owners, load_owners
from klimis.imports.options import CategorySetting
from klimis.imports.parsing import ParsedFile
from klimis.imports.rows import ValidRow, drop_duplicates

# On a match, filled cells replace these columns. The others apply only on creation.
REPLACED_COLUMNS = (
    "price",
    "is_open_price",
    "category",
    "duration_min",
    "commission_pct",
    "commission_amount",
    "cost",
)
UPDATABLE_COLUMNS = (*REPLACED_COLUMNS, "barber_commissions")
DEFAULTS: ColumnValues = {
    "price": 0,
    "is_open_price": False,
    "category": "",
    "duration_min": 0,
    "commission_pct": Decimal(0),
    "commission_amount": None,
    "cost": None,
    "track_stock": False,
    "low_stock_threshold": DEFAULT_LOW_STOCK_THRESHOLD,
    "archived": False,
}
NO_SETTING = CategorySetting()

ItemKey = tuple[str, ServiceType]
get_item_key = itemgetter("normalized_name", "type")


def load_items(
    context: RequestContext, parsed_file: ParsedFile, owners: Owners
) -> dict[ItemKey, ColumnValues]:
    """Return the items that the file names, with their overrides as `OwnerAmounts`."""
    names = {row.values["normalized_name"] for row in parsed_file.valid_rows}
    column_names = ("id", "name", "normalized_name", "type", "barber_commissions", *DEFAULTS)
    query = (
        select(*Service.__table__.c[*column_names])
        .where(~Service.deleted, build_any_filter(Service.normalized_name, names))
        # The last of several items with one key is matched, so an active one sorts last.
        .order_by(Service.archived.desc(), Service.id)
    )
    items = {item["id"]: item for item in load_values(context, query)}
    for item in items.values():
        commissions = {
            owners.barbers.by_id[UUID(staff_id)]: amount
            for staff_id, amount in item["barber_commissions"].items()
        }
        item.update(branch_prices={}, barber_prices={}, barber_commissions=commissions)

    override_query = select(ServicePrice).where(
        build_any_filter(ServicePrice.service_id, items),
        ServicePrice.branch_id.is_not(None) | ServicePrice.staff_id.is_not(None),
        ServicePrice.replaced_at.is_(None),
    )
    for override in context.session.scalars(override_query):
        item = items[override.service_id]
        if override.branch_id:
            item["branch_prices"][owners.branches.by_id[override.branch_id]] = override.price
        if override.staff_id:
            item["barber_prices"][owners.barbers.by_id[override.staff_id]] = override.price
    return {get_item_key(item): item for item in items.values()}


def get_category_setting(row: ValidRow, parsed_file: ParsedFile) -> CategorySetting:
    settings = parsed_file.options.category_settings or {}
    return settings.get(row.values.get("category", ""), NO_SETTING)


def resolve_type(
    row: ValidRow, items: Mapping[ItemKey, ColumnValues], parsed_file: ParsedFile
) -> None:
    """Give a row without a stated type that of the stored item with its name, if there is one."""
    inferred_type = row.values.pop("inferred_type")
    if "type" in row.values:
        return
    new_type = inferred_type or get_category_setting(row, parsed_file).type or ServiceType.SERVICE
    name = row.values["normalized_name"]
    stored_types = (option for option in (new_type, *ServiceType) if (name, option) in items)
    row.values.update(type=next(stored_types, new_type), is_untyped=inferred_type is None)


def plan_overrides(
    row: ValidRow, item: ColumnValues, owners: Owners, findings: Findings
) -> dict[str, OwnerAmounts]:
    """Keep the overrides of the branches and barbers that the row does not name."""
    directories = {
        "branch_prices": owners.branches,
        "barber_prices": owners.barbers,
        "barber_commissions": owners.barbers,
    }
    return {
        name: item.get(name, {}) | directory.resolve_amounts(row, name, findings)
        for name, directory in directories.items()
    }


def plan_stock(row: ValidRow, owners: Owners, parsed_file: ParsedFile) -> ColumnValues:
    """The import's branch receives the stock that the row assigns to no known branch."""
    if "stock" not in row.values and "branch_stock" not in row.values:
        return {}
    if not row.values.get("track_stock", True):
        return {"stock": None}
    total = row.values.get("stock", sum(row.values.get("branch_stock", {}).values()))
    quantities = owners.branches.resolve_amounts(row, "branch_stock", parsed_file.findings)
    branch = owners.branches.by_id[parsed_file.branch.id]
    quantities[branch] = quantities.get(branch, 0) + total - sum(quantities.values())
    return {"track_stock": True, "stock": total, "opening_stock": quantities}


def plan_creation(row: ValidRow, owners: Owners, parsed_file: ParsedFile) -> ColumnValues:
    values = {"id": uuid4(), **DEFAULTS, **row.values}
    gaps = parsed_file.findings.categories.setdefault(values["category"], CategoryGaps())
    gaps.item_count += 1
    gaps.untyped_count += values.pop("is_untyped", False)
    if "commission_pct" not in row.values and "commission_amount" not in row.values:
        gaps.no_commission_count += 1
        values["commission_pct"] = get_category_setting(row, parsed_file).commission_pct or 0
    if values["type"] is ServiceType.PRODUCT:
        return values | plan_stock(row, owners, parsed_file)
    return values | {"track_stock": False, "stock": None}


def plan_update(row: ValidRow, item: ColumnValues) -> ColumnValues:
    values = item | {name: row.values[name] for name in REPLACED_COLUMNS if name in row.values}
    # A rupiah commission outranks the percentage, so a new percentage has to remove it.
    if values["commission_pct"] != item["commission_pct"]:
        values["commission_amount"] = row.values.get("commission_amount")
    return values


def plan_change(
    row: ValidRow, item: ColumnValues, owners: Owners, parsed_file: ParsedFile
) -> Change:
    values = plan_update(row, item) if item else plan_creation(row, owners, parsed_file)
    if values["type"] is not ServiceType.PRODUCT:
        values["cost"] = None
    values |= plan_overrides(row, item, owners, parsed_file.findings)
    return Change(row.number, values, item)


def plan_changes(context: RequestContext, parsed_file: ParsedFile) -> Iterator[Change]:
    owners = load_owners(context)
    items = load_items(context, parsed_file, owners)
    for row in parsed_file.valid_rows:
        resolve_type(row, items, parsed_file)
    return (
        plan_change(row, items.get(get_item_key(row.values), {}), owners, parsed_file)
        for row in drop_duplicates(parsed_file.valid_rows, get_item_key, parsed_file.findings)
    )
