from contextlib import contextmanager
from datetime import date
from uuid import uuid4

import bcrypt

from dev.main import MIN_BCRYPT_ROUNDS
from klimis.accounts.business_creation import create_business
from klimis.accounts.models import User
from klimis.branches.models import DEFAULT_TIME_ZONE, Branch
from klimis.catalog.models import Service, ServicePrice, ServiceType
from klimis.clock import get_business_date, get_current_time
from klimis.customers.models import Customer, PointsLedgerEntry, PointsReason
from klimis.database.changes import lock_business
from klimis.database.context import enter_staff_context
from klimis.roles import Role
from klimis.shifts.opening import build_shift
from klimis.shifts.schemas import ShiftOpen, ShiftRead
from klimis.staff.models import InvitationStatus, Staff
from klimis.text import normalize_name
from klimis.vouchers.models import Voucher, VoucherKind
from tests.support.counter import Counter, build_device
from tests.support.member import create_member
from tests.support.responses import get_success_body

PASSWORD = "gunting-dan-sisir"
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(MIN_BCRYPT_ROUNDS)).decode()


def create_user(session):
    user = User(
        email=f"{uuid4().hex}@example.com", email_verified=True, password_hash=PASSWORD_HASH
    )
    session.add(user)
    session.flush()
    return user


class Shop:
    """A business with one branch and an Admin. Its methods arrange rows without the API."""

    def __init__(self, client, *, name="Pangkas Senja", time_zone=DEFAULT_TIME_ZONE):
        self._client = client
        self._session_factory = client.app.state.session_factory
        with self._session_factory.begin() as session:
            new_business = create_business(
                session,
                owner=create_user(session),
                owner_name="Raka",
                name=name,
                branch_name="Kemang",
                time_zone=time_zone,
            )
            self.admin = create_member(client, session, new_business.admin)
        self.id = new_business.business.id
        self.business = new_business.business
        self.branch = new_business.branch

    @property
    def today(self):
        return get_business_date(get_current_time(), self.branch.time_zone)

    @contextmanager
    def begin_write(self):
        """Yield a session that holds the business's lock and bypasses row-level security."""
        with self._session_factory.begin() as session:
            lock_business(session, self.id)
            yield session

    def insert_record(self, model, **values):
        record = model(business_id=self.id, **values)
        with self.begin_write() as session:
            session.add(record)
        return record

    def update_record(self, model, record_id, **changes):
        with self.begin_write() as session:
            session.query(model).filter_by(id=record_id).update(changes)

    def add_branch(self, *, name="Denpasar", code="B2", **values):
        return self.insert_record(Branch, name=name, code=code, **values)

    def add_member(self, role, *, name, **values):
        with self.begin_write() as session:
            user = create_user(session)
            defaults = {
                "user_id": user.id,
                "email": user.email,
                "branch_ids": [self.branch.id],
                "performs_services": role == Role.BARBER,
                "invitation_status": InvitationStatus.ACCEPTED,
            }
            staff = Staff(business_id=self.id, role=role, name=name, **defaults | values)
            session.add(staff)
            session.flush()
            return create_member(self._client, session, staff)

    def add_open_shift(self, cashier):
        """Return the first shift of `cashier`, with 100,000 opening cash, as the API lists it."""
        values = ShiftOpen(id=uuid4(), branch_id=self.branch.id, opening_cash=100_000)
        with self.begin_write() as session:
            context = enter_staff_context(session, business_id=self.id, staff_id=cashier.id)
            shift = build_shift(context, values=values, cashier_id=cashier.id)
            session.add(shift)
        return ShiftRead.model_validate(shift).model_dump(mode="json", by_alias=True)

    def add_counter(self, branch=None):
        response = self.admin.post("/devices", json=build_device(branch or self.branch))
        return Counter(self._client, get_success_body(response))

    def add_service(self, *, name="Haircut", price=50_000, **values):
        defaults = {"type": ServiceType.SERVICE, "duration_min": 30, "commission_pct": 40}
        service = Service(
            business_id=self.id,
            name=name,
            normalized_name=normalize_name(name),
            price=price,
            **defaults | values,
        )
        with self.begin_write() as session:
            session.add(service)
            session.flush()
            session.add(ServicePrice(business_id=self.id, service_id=service.id, price=price))
        return service

    def add_product(self, *, name="Pomade", price=85_000, **values):
        defaults = {"type": ServiceType.PRODUCT, "duration_min": 0, "commission_pct": 10}
        return self.add_service(name=name, price=price, **defaults | values)

    def add_customer(self, *, name="Budi Santoso", points_balance=0, **values):
        customer = self.insert_record(
            Customer,
            name=name,
            normalized_name=normalize_name(name),
            points_balance=points_balance,
            **values,
        )
        if points_balance:
            self.insert_record(
                PointsLedgerEntry,
                customer_id=customer.id,
                delta=points_balance,
                reason=PointsReason.OPENING_BALANCE,
            )
        return customer

    def add_voucher(self, **values):
        defaults = {
            "code": "HEMAT10",
            "kind": VoucherKind.PERCENT,
            "value": 10,
            "valid_from": date(2020, 1, 1),
            "valid_to": date(2099, 12, 31),
        }
        return self.insert_record(Voucher, **defaults | values)
