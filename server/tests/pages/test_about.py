import pytest

from convoca.models.users import Language
from convoca.pages.about import AboutPage, render_about_text


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("page", AboutPage)
def test_page_that_the_operator_did_not_replace_has_a_default_text(tmp_path, page, language):
    assert "<h2>" in render_about_text(page, language, tmp_path)


@pytest.mark.parametrize(
    ("file_names", "expected_text"),
    [
        (["terms.en.md", "terms.md", "terms.fr.md"], "<p>terms.fr.md</p>\n"),
        (["terms.en.md", "terms.md"], "<p>terms.md</p>\n"),
        (["terms.ru.md"], "<p>terms.ru.md</p>\n"),
    ],
)
def test_closest_text_of_the_operator_replaces_the_default(tmp_path, file_names, expected_text):
    for file_name in file_names:
        (tmp_path / file_name).write_text(file_name, encoding="utf-8-sig")

    assert render_about_text(AboutPage.TERMS, Language.FR, tmp_path) == expected_text


async def test_html_in_the_text_of_the_operator_is_escaped(client, tmp_path, update_settings):
    (tmp_path / "privacy.md").write_text("**Ours** <script>")
    update_settings(page_directory=tmp_path)

    response = await client.get("/about/privacy")

    assert "<p><strong>Ours</strong> &lt;script&gt;</p>" in response.text


async def test_deletion_page_links_to_the_contact_address(client, update_settings):
    update_settings(contact_email="help@example.org")

    response = await client.get("/about/account-deletion")

    assert 'href="mailto:help@example.org"' in response.text
