import re
from collections import defaultdict
from string import Formatter

import pytest
from babel import Locale

from convoca.core.translations import load_catalog
from convoca.models.notifications import NotificationKind
from convoca.models.users import Language

PLURAL_SUFFIX = re.compile(r"_(zero|one|two|few|many|other)$")


def get_placeholders_by_key(language):
    placeholders_by_key = defaultdict(set)
    for section, texts in load_catalog(language).items():
        for key, text in texts.items():
            placeholders = {name for _, name, _, _ in Formatter().parse(text) if name}
            placeholders_by_key[section, PLURAL_SUFFIX.sub("", key)] |= placeholders
    return placeholders_by_key


@pytest.mark.parametrize("language", [language for language in Language if language != "en"])
def test_catalog_has_the_english_keys_and_placeholders(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key("en")


@pytest.mark.parametrize("language", Language)
def test_catalog_has_a_push_line_for_every_notification_kind(language):
    translated_kinds = {kind for kind, line in load_catalog(language)["push"].items() if line}

    assert translated_kinds == set(NotificationKind)


@pytest.mark.parametrize("language", Language)
def test_catalog_has_every_plural_form(language):
    plural_forms = {Locale(language).plural_form(count) for count in range(200)}
    catalog = load_catalog(language)
    paths = {f"{section}.{key}" for section, texts in catalog.items() for key in texts}

    expected_paths = {
        PLURAL_SUFFIX.sub(f"_{form}", path)
        for path in paths
        if path.endswith("_other")
        for form in plural_forms
    }

    assert expected_paths - paths == set()
