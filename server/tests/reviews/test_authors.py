"""A review needs an author who could have made the entry."""

from uuid import uuid4

import pytest

from klimis.roles import Role
from tests.support.responses import get_error
from tests.support.reviews import build_review, post_discard
from tests.support.sales import build_line


@pytest.fixture
def post_review(shop, haircut, barber, build_haircut_sale):
    """Return a function that uploads a sale which would pay the barber 360,000."""

    def send_review(author, *, branch=shop.branch, uploader=None):
        sale = build_haircut_sale([build_line(haircut, barber, unitPrice=900_000)], shiftId=uuid4())
        return (uploader or author).post(
            "/reviews", json=build_review(author, branch, "sale", sale)
        )

    return send_review


@pytest.fixture
def full_quota(monkeypatch, cashier, post_review):
    """The cashier's pending reviews, which are as many as are allowed."""
    monkeypatch.setattr("klimis.reviews.authors.MAX_PENDING_REVIEW_COUNT", 2)
    return [post_review(cashier).json() for _ in range(2)]


def change_staff(admin, member, **fields):
    admin.patch(f"/staff/{member.id}", json=fields).raise_for_status()


def test_barber_who_never_sold_cannot_upload(barber, post_review):
    assert get_error(post_review(barber)) == (403, "forbidden")


def test_cashier_cannot_upload_for_a_branch_they_never_had(shop, cashier, post_review):
    assert get_error(post_review(cashier, branch=shop.add_branch())) == (403, "branch_forbidden")


def test_demoted_cashier_can_upload(admin, cashier, post_review):
    change_staff(admin, cashier, role="barber")

    assert post_review(cashier).status_code == 201


def test_moved_cashier_can_upload_for_their_earlier_branch(shop, admin, cashier, post_review):
    change_staff(admin, cashier, branchIds=[shop.add_branch().id])

    assert post_review(cashier).status_code == 201


def test_demoted_admin_can_upload_for_any_branch(shop, admin, post_review):
    manager = shop.add_member(Role.ADMIN, name="Wulan")
    change_staff(admin, manager, role="barber")

    assert post_review(manager, branch=shop.add_branch()).status_code == 201


def test_role_and_branch_must_have_been_held_together(shop, admin, cashier, post_review):
    new_branch = shop.add_branch()
    change_staff(admin, cashier, role="barber", branchIds=[new_branch.id])

    assert get_error(post_review(cashier, branch=new_branch)) == (403, "branch_forbidden")


def test_admin_can_upload_for_anyone(admin, barber, post_review):
    assert post_review(barber, uploader=admin).status_code == 201


def test_upload_past_the_pending_limit_is_rejected(cashier, post_review, full_quota):
    assert get_error(post_review(cashier)) == (409, "too_many_reviews")


def test_decision_makes_room_for_the_next_upload(admin, cashier, post_review, full_quota):
    post_discard(admin, full_quota[0])

    assert post_review(cashier).status_code == 201


def test_pending_limit_is_per_author(shop, post_review, full_quota):
    assert post_review(shop.add_member(Role.CASHIER, name="Wulan")).status_code == 201
