from pydantic import HttpUrl


async def test_server_info_is_public_and_named_after_the_host_by_default(client):
    response = await client.get("/server")

    assert response.json() == {
        "name": "convoca.example",
        "apiVersion": 2,
        "minApiVersion": 1,
        "links": {
            "privacy": "https://convoca.example/about/privacy",
            "terms": "https://convoca.example/about/terms",
            "contact": "https://convoca.example/about/contact",
            "accountDeletion": "https://convoca.example/about/account-deletion",
            "iosApp": None,
            "androidApp": None,
        },
    }


async def test_server_info_has_the_configured_name(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "server_name", "Elm St Tenants Association")

    response = await client.get("/server")

    assert response.json()["name"] == "Elm St Tenants Association"


async def test_server_info_has_the_configured_install_link(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "ios_app_url", HttpUrl("https://store.example/convoca"))

    response = await client.get("/server")

    assert response.json()["links"]["iosApp"] == "https://store.example/convoca"
