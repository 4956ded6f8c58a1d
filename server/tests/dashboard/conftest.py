import pytest

TITLE_FIELDS = {"polls": "question", "files": "name"}


@pytest.fixture
def list_titles(factory):
    async def list_section_titles(section, viewer, **params):
        dashboard = await factory.get_json("/dashboard", viewer, **params)
        return [item[TITLE_FIELDS.get(section, "title")] for item in dashboard[section]]

    return list_section_titles
