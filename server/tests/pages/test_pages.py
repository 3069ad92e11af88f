import re

import pytest

from tests.support.deletion import delete_business, read_cancellation_url
from tests.support.shop import Shop

for_each_document = pytest.mark.parametrize(
    "url",
    [
        f"/{name}?lang={language}"
        for name in ("privacy", "account-deletion")
        for language in ("en", "id")
    ],
)


@for_each_document
def test_document_names_the_operator(app, client, monkeypatch, url):
    monkeypatch.setattr(app.state.settings, "operator_contact", "PT Rapi <privasi@example.org>")

    html = client.get(url).text

    assert "PT Rapi" in html
    assert 'href="mailto:privasi@example.org"' in html


def test_operator_defaults_to_the_mail_sender(app, client, monkeypatch):
    monkeypatch.setattr(app.state.settings, "smtp_from", "Klimis <halo@example.org>")

    assert "mailto:halo@example.org" in client.get("/privacy").text


@pytest.mark.parametrize("url", ["/privacy", "/account-deletion", "/cancel-deletion/unknown"])
def test_policy_allows_no_script(client, url):
    policy = client.get(url).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert "script-src" not in policy


@pytest.mark.parametrize(
    ("query", "expected"), [("", "Kebijakan privasi"), ("?lang=en", "Privacy policy")]
)
def test_language_follows_the_browser_unless_the_link_names_one(client, query, expected):
    response = client.get(f"/privacy{query}", headers={"Accept-Language": "id-ID"})

    assert f"<h1>{expected}</h1>" in response.text


def test_static_files_of_a_page_exist(client):
    paths = re.findall(r'"(/static/[^"]+)"', client.get("/privacy").text)

    assert {client.get(path).status_code for path in paths} == {200}


def test_business_name_is_escaped(client, mailer):
    shop = Shop(client, name="<b>Rapi</b> & {co}")
    delete_business(shop)

    html = client.get(read_cancellation_url(mailer, shop.admin.email)).text

    assert "&lt;b&gt;Rapi&lt;/b&gt; &amp; {co}" in html


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_unknown_link_gets_an_explanation(client, method):
    response = client.request(method, "/cancel-deletion/unknown%00")

    assert response.status_code == 404
    assert "This link no longer works" in response.text
