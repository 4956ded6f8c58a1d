import re
from base64 import b64encode
from hashlib import sha256
from html import unescape

import pytest

from convoca.models.users import Language

ITEM_ID = "6f1d1a52-6b0c-4f0e-9d3b-0c1f6a7b8c9d"
SERVER_PARAMETER = "server=https%3A%2F%2Fconvoca.example"
PATHS = ["/links/invite/ACDE2345", "/links/sign-in", f"/links/poll/{ITEM_ID}", "/about/privacy"]


def list_urls(response):
    return [unescape(url) for url in re.findall(r'(?:href="|src="|url\()([^")]+)', response.text)]


@pytest.mark.parametrize(
    ("path", "expected_url"),
    [
        ("/links/invite/ACDE2345", f"convoca://join?code=ACDE2345&{SERVER_PARAMETER}"),
        ("/links/invite/acde-٢٣٤٥.", f"convoca://join?code=ACDE2345&{SERVER_PARAMETER}"),
        ("/links/invite/A%26b%3D%22%3Cc", f"convoca://join?code=ABC&{SERVER_PARAMETER}"),
        (f"/links/event/{ITEM_ID}", f"convoca://open?type=event&id={ITEM_ID}&{SERVER_PARAMETER}"),
        ("/links/open", f"convoca://open?{SERVER_PARAMETER}"),
    ],
)
async def test_page_links_to_the_app_with_its_server(client, path, expected_url):
    assert expected_url in list_urls(await client.get(path))


async def test_invite_page_is_the_same_before_and_after_its_code_is_replaced(
    client, factory, community, organizer
):
    path = f"/links/invite/{community.invite_code}"
    valid_response = await client.get(path)

    await factory.send_request("POST", f"/communities/{community.id}/invite-code", organizer)

    assert (await client.get(path)).text == valid_response.text


async def test_invite_page_has_the_configured_install_link(client, update_settings):
    update_settings(android_app_url="https://store.example/convoca")

    response = await client.get("/links/invite/ACDE2345")

    assert "https://store.example/convoca" in list_urls(response)
    assert "iPhone" not in response.text


async def test_sign_in_link_with_a_query_redirects_to_the_app(client):
    response = await client.get("/links/sign-in?email=a%2Bb%40example.org&code=04561298")

    assert response.headers["location"] == (
        f"convoca://sign-in?email=a%2Bb%40example.org&code=04561298&{SERVER_PARAMETER}"
    )


@pytest.mark.parametrize("language", Language)
async def test_pages_follow_accept_language(client, language):
    for path in PATHS:
        response = await client.get(path, headers={"Accept-Language": f"de, {language};q=0.5"})

        assert f'<html lang="{language}"' in response.text


@pytest.mark.parametrize("path", ["/links/poll/6f1d1a52", f"/links/event/{ITEM_ID}).", "/about/x"])
async def test_damaged_link_is_explained_in_the_language_of_the_browser(client, path):
    response = await client.get(path, headers={"Accept-Language": "es"})

    assert response.status_code == 422
    assert "<h1>Este enlace no funciona</h1>" in response.text


async def test_language_parameter_overrides_accept_language(client):
    response = await client.get("/links/open?language=ar", headers={"Accept-Language": "fr"})

    assert '<html lang="ar" dir="rtl">' in response.text


@pytest.mark.parametrize("path", PATHS)
async def test_page_refers_to_no_other_host(client, path):
    urls = list_urls(await client.get(path))

    assert [url for url in urls if url.startswith(("http", "//"))] == []


async def test_policy_allows_the_inline_style_and_script_by_hash(client):
    response = await client.get("/links/sign-in")

    policy = response.headers["content-security-policy"]
    style, script = re.findall(r"<(?:style|script)>(.*?)</", response.text, re.DOTALL)
    assert policy.startswith("default-src 'none';")
    assert b64encode(sha256(style.encode()).digest()).decode() in policy
    assert b64encode(sha256(script.encode()).digest()).decode() in policy


async def test_fonts_are_served(client):
    font_urls = [url for url in list_urls(await client.get("/links/open")) if "woff2" in url]

    assert [(await client.get(url)).status_code for url in font_urls] == [200, 200]
