import re
from urllib.parse import urljoin

import pytest

for_each_page = pytest.mark.parametrize(
    "url",
    [
        f"/legal/{page}?lang={language}"
        for page in ("privacy", "terms", "delete-account")
        for language in ("de", "en")
    ],
)


@for_each_page
def test_page_names_the_configured_operator(client, url):
    html = client.get(url).text

    assert "Example &amp; Co, 1 Example Street" in html
    assert 'href="mailto:privacy@operator.example"' in html


@for_each_page
def test_internal_links_and_assets_exist(client, url):
    targets = re.findall(r'(?:href|src)="([^":]+)"', client.get(url).text)

    statuses = {client.get(urljoin(url, target), buffered=True).status_code for target in targets}

    assert statuses == {200}


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_heading"),
    [
        ("?lang=de", "en", "Datenschutz"),
        ("?lang=en", "de", "Privacy policy"),
        ("?lang=../en", "de", "Datenschutz"),
        ("", "de-AT, en;q=0.5", "Datenschutz"),
        ("", "fr, de;q=0.5, en;q=0.8", "Privacy policy"),
        ("", "fr", "Privacy policy"),
        ("", "", "Privacy policy"),
    ],
)
def test_language_follows_the_query_then_the_browser(
    client, query, accept_language, expected_heading
):
    response = client.get(f"/legal/privacy{query}", headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_heading}</h1>" in response.text


def test_unknown_page_is_not_found(client):
    assert client.get("/legal/base").status_code == 404
