import pytest

from klimis.branches.models import Branch
from tests.support.deletion import delete_business
from tests.support.responses import get_error


def patch_slug(shop, slug):
    return shop.admin.patch(f"/branches/{shop.branch.id}", json={"publicSlug": slug})


def test_branch_starts_unpublished(shop, admin):
    assert admin.get(f"/branches/{shop.branch.id}").json()["publicSlug"] is None


def test_slug_is_stored_in_lowercase_with_hyphens(shop):
    assert (
        patch_slug(shop, f" Senja - {shop.id.hex} ").json()["publicSlug"] == f"senja-{shop.id.hex}"
    )


@pytest.mark.parametrize("slug", ["", "-", "a/b", "kémang", "a" * 61])
def test_invalid_slug_is_rejected(shop, slug):
    assert patch_slug(shop, slug).status_code == 422


def test_slug_of_another_business_is_rejected(site, other_shop):
    assert get_error(patch_slug(other_shop, site.slug)) == (409, "slug_taken")


def test_booking_link_works_after_the_address_changes(client, shop, site):
    booking_path = site.post_booking("10:00", name="Rudi").url.path

    patch_slug(shop, f"new-{shop.id.hex}").raise_for_status()

    assert client.get(booking_path).status_code == 200


@pytest.mark.parametrize("is_published", [True, False])
def test_another_business_cannot_take_a_former_slug(shop, site, other_shop, is_published):
    patch_slug(shop, f"new-{shop.id.hex}" if is_published else None).raise_for_status()

    assert get_error(patch_slug(other_shop, site.slug)) == (409, "slug_taken")


def test_branch_returns_to_its_former_slug(shop, site):
    patch_slug(shop, f"new-{shop.id.hex}").raise_for_status()

    assert patch_slug(shop, site.slug).json()["publicSlug"] == site.slug


def test_branch_keeps_its_latest_20_slugs(client, shop):
    slugs = [f"{shop.id.hex}-{index}" for index in range(21)]
    for slug in slugs:
        patch_slug(shop, slug).raise_for_status()

    assert [client.get(f"/shop/{slug}").status_code for slug in slugs[:2]] == [404, 200]


def test_address_is_not_case_sensitive(client, site):
    assert client.get(f"/shop/{site.slug.upper()}").status_code == 200


@pytest.mark.parametrize("suffix", ["", "/display"])
def test_unpublishing_removes_the_page(site, suffix):
    site.update_branch(publicSlug=None)

    assert site.get_page(suffix).status_code == 404


def test_archived_branch_has_no_page(shop, site):
    shop.update_record(Branch, shop.branch.id, archived=True)

    assert site.get_page().status_code == 404


def test_deleted_business_has_no_page(shop, site):
    delete_business(shop)

    assert site.get_page().status_code == 404


@pytest.mark.parametrize("suffix", ["%00", "/ticket/cut-off", "/booking/cut-off"])
def test_broken_link_gets_an_explanation(site, suffix):
    assert "This page is not available" in site.get_text(suffix)
