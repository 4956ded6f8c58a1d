import re
from email.message import EmailMessage
from urllib.parse import quote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from convoca.files.paths import sanitize_file_name


def encode_like_react_native(name):
    return quote(name, safe="!'()*")


def get_download_name(response):
    message = EmailMessage()
    message["Content-Disposition"] = response.headers["content-disposition"]
    return message.get_filename()


@pytest.mark.parametrize(
    "name",
    ["Устав 2027.pdf", "محضر.pdf", "Réunion 100%.pdf", "Rent%20rise.pdf", 'A+B; "final".pdf'],
)
async def test_name_sent_by_react_native_is_the_same_in_the_list_and_the_download(
    client, post_file, list_file_names, organizer, name
):
    file = (await post_file(encode_like_react_native(name))).json()

    response = await client.get(f"/files/{file['id']}", auth=organizer)

    assert await list_file_names() == [name]
    assert get_download_name(response) == name


@pytest.mark.parametrize("name", ["Устав 2027.pdf", "Réunion 100%.pdf", "10%de hausse.pdf"])
async def test_name_sent_without_percent_encoding_is_unchanged(post_file, name):
    response = await post_file(name)

    assert response.json()["name"] == name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../Minutes.pdf", ".._Minutes.pdf"),
        ("2027\\Minutes.pdf", "2027_Minutes.pdf"),
        ("..", "_"),
        ("Line\r\nbreak\0.pdf", "Line__break_.pdf"),
        (" Re\u0301union.pdf ", "Réunion.pdf"),
        ("\u200e\u2068محضر\u2069.pdf", "محضر.pdf"),
        ("Minutes\u202efdp.txt", "Minutesfdp.txt"),
        pytest.param("я" * 200 + ".docx", "я" * 117 + ".docx", id="long name"),
    ],
)
async def test_name_is_sanitized(post_file, name, expected_name):
    response = await post_file(encode_like_react_native(name))

    assert response.json()["name"] == expected_name


async def test_names_never_become_disk_paths(tmp_path, post_file):
    await post_file("../Minutes.pdf", directoryPath="/Board")

    [stored_path] = [path for path in tmp_path.rglob("*") if path.is_file()]
    assert re.fullmatch(r"files/[0-9a-f]{32}", stored_path.relative_to(tmp_path).as_posix())


@given(st.lists(st.sampled_from(["a" * 79, "я" * 39, ".", " ", "\xa0", "/", "\\", "\n", ".pdf"])))
def test_sanitized_name_is_one_valid_path_segment(fragments):
    name = sanitize_file_name("".join(fragments))

    assert re.fullmatch(r"[^/\\\n]*[^/\\\s.]", name)
    assert len(name.encode()) <= 240
