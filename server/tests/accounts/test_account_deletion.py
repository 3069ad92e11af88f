from functools import partial

import pytest
from sqlalchemy import text

from dev.main import DEV_JWT_SECRET
from klimis.branches.models import Branch
from klimis.business.models import Business
from klimis.commands import run_command
from klimis.metadata import metadata
from klimis.roles import Role
from tests.routes.scenario import Scenario
from tests.support.attendance import BRANCH_COORDINATES, post_clock
from tests.support.auth import (
    WRONG_PASSWORD,
    build_auth_headers,
    delete_account,
    get_account,
    register_business,
    request_password_reset,
    sign_in,
)
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_success_body, list_error_fields


def list_tables_with_text(app, value):
    with app.state.session_factory() as session:
        return [
            name
            for name in metadata.tables
            if any(
                value in row for row in session.scalars(text(f"SELECT {name}::text FROM {name}"))
            )
        ]


def test_deletion_needs_the_password(barber):
    assert list_error_fields(delete_account(barber, password=WRONG_PASSWORD)) == ["password"]


def test_deletion_revokes_the_tokens_in_every_business(client, barber, second_sign_in):
    delete_account(barber)

    assert barber.get("/business").status_code == 401
    assert client.get("/business", headers=build_auth_headers(second_sign_in)).status_code == 401


def test_no_table_keeps_the_address(app, client, barber):
    request_password_reset(client, barber.email)
    assert sorted(list_tables_with_text(app, barber.email)) == ["email_codes", "staff", "users"]

    delete_account(barber)

    assert list_tables_with_text(app, barber.email) == []


def test_attendance_stays_without_its_position(shop, admin, barber):
    shop.update_record(Branch, shop.branch.id, **BRANCH_COORDINATES)
    post_clock(barber, "in", shop.branch)

    delete_account(barber)

    [record] = admin.get("/attendance").json()["items"]
    assert (record["inLat"], record["inLng"]) == (None, None)


def test_deletion_removes_the_pin(admin, barber, cashier):
    for member in (barber, cashier):
        admin.put(f"/staff/{member.id}/pin", json={"pin": "4827"}).raise_for_status()

    delete_account(barber)

    assert [pin["staffId"] for pin in admin.get("/pins").json()["items"]] == [str(cashier.id)]


def test_business_keeps_the_staff_row_deactivated(admin, barber):
    delete_account(barber)

    staff = admin.get(f"/staff/{barber.id}").json()
    assert (staff["name"], staff["active"], staff["userId"]) == ("Dimas", False, None)


def test_business_keeps_the_sales_and_payslips(client):
    scenario = Scenario(client)
    paths = [f"/transactions/{scenario.sale['id']}", f"/payslips/{scenario.paid_payslip['id']}"]
    expected = [get_success_body(scenario.admin.get(path)) for path in paths]

    delete_account(scenario.barber).raise_for_status()

    assert [scenario.admin.get(path).json() for path in paths] == expected


def test_admin_with_a_fellow_admin_deletes_only_their_account(shop, admin):
    second_admin = shop.add_member(Role.ADMIN, name="Eko")

    assert delete_account(second_admin).status_code == 204
    assert admin.get("/business").status_code == 200


def test_only_a_last_admin_is_told_that_the_business_would_be_deleted(admin, barber):
    assert get_account(admin)["lastAdminBusinessNames"] == ["Pangkas Senja"]
    assert get_account(barber)["lastAdminBusinessNames"] == []


@pytest.mark.parametrize("typed_name", [None, "", "Pangkas"])
def test_last_admin_must_type_the_business_name(admin, typed_name):
    assert list_error_fields(delete_account(admin, businessName=typed_name)) == ["businessName"]


def test_business_name_is_accepted_as_a_phone_types_it(shop, admin):
    shop.update_record(Business, shop.id, name="Raka's Barber")

    assert delete_account(admin, businessName="raka\u2019s  barber ").status_code == 204


@pytest.mark.parametrize(
    ("typed_name", "expected_status"),
    [("Pangkas Senja", 422), ("Pangkas Senja, Pangkas Baru", 204)],
)
def test_last_admin_of_two_businesses_types_both_names(client, admin, typed_name, expected_status):
    register_business(client, admin.email)

    assert delete_account(admin, businessName=typed_name).status_code == expected_status


def test_concurrent_deletions_leave_the_business_one_admin(shop, admin):
    admins = [admin, shop.add_member(Role.ADMIN, name="Eko")]

    responses = run_concurrently([partial(delete_account, member) for member in admins])

    assert sorted(response.status_code for response in responses) == [204, 422]


class TestOperatorCommand:
    @pytest.fixture(autouse=True)
    def _set_environment(self, monkeypatch, database_url):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("JWT_SECRET", DEV_JWT_SECRET.get_secret_value())
        monkeypatch.delenv("PUBLIC_URL", raising=False)

    def test_deletes_an_account_without_its_password(self, client, barber):
        run_command(["delete-account", barber.email.upper()])

        assert get_error(sign_in(client, barber.email)) == (401, "invalid_credentials")

    def test_needs_the_business_name_for_a_last_admin(self, admin):
        with pytest.raises(SystemExit, match="business_name=Pangkas Senja"):
            run_command(["delete-account", admin.email])

    def test_deletes_a_business_without_public_url(self, client, admin, cashier):
        run_command(["delete-account", admin.email, "--business-name", "Pangkas Senja"])

        assert get_error(sign_in(client, cashier.email)) == (401, "business_deleted")

    def test_rejects_a_business_name_while_another_admin_remains(self, shop, admin):
        shop.add_member(Role.ADMIN, name="Eko")

        with pytest.raises(SystemExit, match="needs a last Admin"):
            run_command(["delete-account", admin.email, "--business-name", "Pangkas Senja"])
