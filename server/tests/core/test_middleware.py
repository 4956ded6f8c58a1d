import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


def build_padded_body(size_bytes):
    return b'{"email": "member@example.org"}'.ljust(size_bytes)


async def stream_body(body):
    yield body


@pytest.mark.parametrize("encode_body", [bytes, stream_body], ids=["content-length", "chunked"])
async def test_body_over_256_kib_is_rejected_with_an_error_code(client, encode_body):
    content = encode_body(build_padded_body(262_145))

    response = await client.post("/auth/request-code", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["code"] == "request_too_large"


async def test_body_of_256_kib_is_accepted(client):
    content = build_padded_body(262_144)

    response = await client.post("/auth/request-code", content=content, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_upload_is_exempt_from_the_json_body_limit(factory, community):
    file = await factory.upload_file(community, content=b"%PDF".ljust(300_000))

    assert file["sizeBytes"] == 300_000


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown", "/links/sign-in?email=a&code=1"])
async def test_response_has_the_privacy_headers(client, path):
    response = await client.get(path)

    assert response.headers["cache-control"] == "no-store"
    assert response.headers["referrer-policy"] == "no-referrer"
    assert response.headers["x-content-type-options"] == "nosniff"
