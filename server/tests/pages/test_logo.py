import re

import pytest

from tests.support.deletion import delete_business
from tests.support.pictures import build_noise_image, build_picture_file, set_logo, upload_picture
from tests.support.queue import add_ticket

PAGE_BUDGET_BYTES = 150_000
PAGE_GETTERS = {
    "shop": lambda site: site.get_page(),
    "booking": lambda site: site.post_booking(),
    "display": lambda site: site.get_page("/display"),
    "ticket": lambda site: site.get_page(
        f"/ticket/{add_ticket(site.shop.admin, site.shop.branch)['publicToken']}"
    ),
}


def list_image_paths(response):
    return re.findall(r'<img [^>]*src="([^"]+)"', response.text)


def download_with_resources(client, path):
    """Return the bytes of `path`, and of the files that it loads."""
    response = client.get(path).raise_for_status()
    pattern = r'(?:<link [^>]*href="|src="|url\(["\']?)([\w/.-]+)'
    is_text = response.headers["content-type"].startswith("text/")
    references = re.findall(pattern, response.text) if is_text else []
    resources = [download_with_resources(client, response.url.join(url)) for url in references]
    return b"".join([response.content, *resources])


@pytest.mark.parametrize("page_name", PAGE_GETTERS)
def test_page_shows_the_logo(client, admin, site, page_name):
    logo_id = set_logo(admin)

    [path] = list_image_paths(PAGE_GETTERS[page_name](site))

    assert client.get(path).content == admin.get(f"/pictures/{logo_id}").content


@pytest.mark.parametrize("page_name", PAGE_GETTERS)
def test_page_without_a_logo_has_no_image(site, page_name):
    assert list_image_paths(PAGE_GETTERS[page_name](site).raise_for_status()) == []


def test_shop_page_with_a_detailed_logo_fits_its_budget(client, admin, site):
    set_logo(admin, build_picture_file(build_noise_image((320, 320))))

    content = download_with_resources(client, site.path)

    assert b"PNG" in content
    assert b"wOF2" in content
    assert len(content) <= PAGE_BUDGET_BYTES


@pytest.mark.parametrize("kind", ["item", "staff", "logo", "qris"])
def test_no_picture_but_the_current_logo_is_public(admin, site, kind):
    set_logo(admin)

    assert site.get_page(f"/logo/{upload_picture(admin, kind)}").status_code == 404


def test_logo_of_another_business_is_not_found(other_shop, site):
    assert site.get_page(f"/logo/{set_logo(other_shop.admin)}").status_code == 404


def test_logo_of_an_unpublished_branch_is_not_found(admin, site):
    logo_id = set_logo(admin)

    site.update_branch(publicSlug=None)

    assert site.get_page(f"/logo/{logo_id}").status_code == 404


def test_logo_of_a_deleted_business_is_not_found(shop, admin, site):
    logo_id = set_logo(admin)

    delete_business(shop)

    assert site.get_page(f"/logo/{logo_id}").status_code == 404
