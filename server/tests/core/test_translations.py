from string import Formatter

import pytest

from convoca.core.translations import load_catalog
from convoca.models.notifications import NotificationKind
from convoca.models.users import Language


def get_placeholders_by_key(language):
    return {
        (section, key): {name for _, name, _, _ in Formatter().parse(text) if name}
        for section, texts in load_catalog(language).items()
        for key, text in texts.items()
    }


@pytest.mark.parametrize("language", [language for language in Language if language != "en"])
def test_catalog_has_the_english_keys_and_placeholders(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key("en")


@pytest.mark.parametrize("language", Language)
def test_catalog_has_a_push_line_for_every_notification_kind(language):
    translated_kinds = {kind for kind, line in load_catalog(language)["push"].items() if line}

    assert translated_kinds == set(NotificationKind)
