"""Creates the demo business with its branches, staff and catalog."""

import json
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from random import Random
from secrets import token_urlsafe

from sqlalchemy.orm import Session

from dev.databases import SERVER_DIRECTORY
from dev.demo import catalog
from dev.demo.impersonation import impersonate_staff
from klimis.accounts.business_creation import create_business
from klimis.accounts.credentials import hash_password
from klimis.accounts.models import User
from klimis.administration.branches import update_branch
from klimis.branches.models import DEFAULT_TIME_ZONE, Branch
from klimis.branches.schemas import BranchCreate, BranchUpdate
from klimis.branches.service import create_branch
from klimis.catalog.models import Service
from klimis.catalog.service import create_service
from klimis.clock import get_business_date, get_current_time
from klimis.customers.models import Customer
from klimis.customers.service import create_customer
from klimis.database.context import RequestContext
from klimis.roles import Role
from klimis.settings import Settings
from klimis.staff.models import InvitationStatus, Staff
from klimis.staff.schemas import StaffCreate
from klimis.staff.service import create_staff
from klimis.vouchers.models import Voucher
from klimis.vouchers.service import create_voucher

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "demo-accounts.json"
ACCOUNTS = {Role(account["role"]): account for account in json.loads(ACCOUNTS_PATH.read_bytes())}

KEMANG = BranchUpdate(
    address="Jl. Kemang Raya 12, Jakarta",
    lat=-6.2607,
    lng=106.8137,
    public_slug="pangkas-senja-kemang",
    allows_online_booking=True,
)
DENPASAR = BranchCreate(
    name="Denpasar",
    address="Jl. Teuku Umar 88, Denpasar",
    lat=-8.6726,
    lng=115.2086,
    time_zone="Asia/Makassar",
)
OTHER_KEMANG_BARBERS = ["Rizky", "Agus", "Bayu"]
DENPASAR_CASHIER = "Ayu"
DENPASAR_BARBERS = ["Wayan", "Komang", "Gede"]


@dataclass(frozen=True)
class BranchTeam:
    branch: Branch
    cashier: Staff
    barbers: list[Staff]


@dataclass(frozen=True)
class DemoShop:
    session: Session
    random: Random
    created_at: datetime
    admin: Staff
    teams: list[BranchTeam]
    services: list[Service]
    products: list[Service]
    customers: list[Customer]
    vouchers: list[Voucher]


def list_accounts() -> list[dict[str, str]]:
    """Return the test logins and the other staff's accounts, whose passwords are random."""
    other_accounts = [
        {"name": name, "email": f"{name.lower()}@example.com", "password": token_urlsafe()}
        for name in (*OTHER_KEMANG_BARBERS, DENPASAR_CASHIER, *DENPASAR_BARBERS)
    ]
    return [*ACCOUNTS.values(), *other_accounts]


def create_users(session: Session, settings: Settings) -> dict[str, User]:
    """Return the new users by staff name."""
    users = {
        account["name"]: User(
            email=account["email"],
            email_verified=True,
            password_hash=hash_password(account["password"], settings),
        )
        for account in list_accounts()
    }
    session.add_all(users.values())
    session.flush()
    return users


def create_team(
    context: RequestContext, branch: Branch, *, cashier_name: str, barber_names: list[str]
) -> BranchTeam:
    def add_staff(name: str, role: Role) -> Staff:
        staff, _ = create_staff(
            context, values=StaffCreate(name=name, role=role, branch_ids=[branch.id])
        )
        return staff

    return BranchTeam(
        branch=branch,
        cashier=add_staff(cashier_name, Role.CASHIER),
        barbers=[add_staff(name, Role.BARBER) for name in barber_names],
    )


def link_user(staff: Staff, user: User) -> None:
    staff.user_id = user.id
    staff.email = user.email
    staff.invitation_status = InvitationStatus.ACCEPTED


def create_teams(
    context: RequestContext, first_branch: Branch, users: dict[str, User]
) -> list[BranchTeam]:
    kemang = create_team(
        context,
        update_branch(context, branch_id=first_branch.id, values=KEMANG),
        cashier_name=ACCOUNTS[Role.CASHIER]["name"],
        barber_names=[ACCOUNTS[Role.BARBER]["name"], *OTHER_KEMANG_BARBERS],
    )
    kemang.barbers[1].commission_pct = Decimal(45)
    denpasar = create_team(
        context,
        create_branch(context, values=DENPASAR)[0],
        cashier_name=DENPASAR_CASHIER,
        barber_names=DENPASAR_BARBERS,
    )
    for staff in (kemang.cashier, *kemang.barbers, denpasar.cashier, *denpasar.barbers):
        link_user(staff, users[staff.name])
    return [kemang, denpasar]


def create_shop(session: Session, settings: Settings, created_at: datetime) -> DemoShop:
    random = Random(1)
    today = get_business_date(get_current_time(), DEFAULT_TIME_ZONE)
    users = create_users(session, settings)
    owner_name = ACCOUNTS[Role.ADMIN]["name"]
    new_business = create_business(
        session,
        owner=users[owner_name],
        owner_name=owner_name,
        name="Pangkas Senja",
        branch_name="Kemang",
        time_zone=DEFAULT_TIME_ZONE,
    )

    with impersonate_staff(session, new_business.admin, created_at) as context:
        new_business.business.receipt_footer = "Terima kasih, sampai jumpa!"
        return DemoShop(
            session=session,
            random=random,
            created_at=created_at,
            admin=new_business.admin,
            teams=create_teams(context, new_business.branch, users),
            services=[
                create_service(context, values=values)[0] for values in catalog.build_services()
            ],
            products=[
                create_service(context, values=values)[0] for values in catalog.build_products()
            ],
            customers=[
                create_customer(context, values=values)
                for values in catalog.build_customers(random)
            ],
            vouchers=[
                create_voucher(context, values=values)[0]
                for values in catalog.build_vouchers(today)
            ],
        )
