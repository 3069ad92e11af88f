import json
from datetime import datetime

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import ACCOUNTS_PATH, BranchTeam, DemoShop
from klimis.administration.shared_drawer import set_shared_drawer
from klimis.devices.pins import set_pin
from klimis.devices.schemas import DeviceCreate
from klimis.devices.service import create_device

COUNTER = json.loads(ACCOUNTS_PATH.with_name("demo-counter.json").read_bytes())


def create_counter(shop: DemoShop, team: BranchTeam, created_at: datetime) -> None:
    staff_ids = {staff.name: staff.id for staff in (shop.admin, team.cashier, *team.barbers)}
    with impersonate_staff(shop.session, shop.admin, created_at) as context:
        create_device(context, values=DeviceCreate(branch_id=team.branch.id, name=COUNTER["name"]))
        for name, pin in COUNTER["pins"].items():
            set_pin(context, staff_id=staff_ids[name], pin=pin)


def share_drawer(shop: DemoShop, team: BranchTeam, changed_at: datetime) -> None:
    with impersonate_staff(shop.session, shop.admin, changed_at) as context:
        set_shared_drawer(context, team.branch, is_shared=True)
