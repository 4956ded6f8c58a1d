"""Stores the format and the translations of an announcement, a poll or an event."""

from typing import Any, NamedTuple

from convoca.core.formatted_text import TextFormat
from convoca.core.search_text import build_search_text
from convoca.models.translations import Translatable, TranslationsByLanguage
from convoca.models.users import Language
from convoca.texts.schemas import TranslatableRequest


class MergedTranslations(NamedTuple):
    current: TranslationsByLanguage
    outdated: TranslationsByLanguage


def merge_translations(
    item: Translatable, request: TranslatableRequest[Any], *, is_original_changed: bool
) -> MergedTranslations:
    # A new item's columns are None until it is flushed.
    current, outdated = dict(item.translations or {}), dict(item.outdated_translations or {})
    if is_original_changed or request.changes_text_format(item):
        current, outdated = {}, outdated | current

    for language, translation in (request.translations or {}).items():
        current.pop(language, None)
        outdated_text = outdated.pop(language, None)
        if translation is None:
            continue
        text = translation.model_dump()
        is_current = translation.matches_original
        if is_current is None:
            is_current = text != outdated_text
        (current if is_current else outdated)[language] = text
    return MergedTranslations(current, outdated)


def update_search_text(item: Translatable) -> None:
    languages = [None, *map(Language, item.translations)]
    item.search_text = build_search_text(
        *(text for language in languages for text in item.list_plain_texts(language))
    )


def apply_translations(
    item: Translatable, request: TranslatableRequest[Any], *, is_original_changed: bool
) -> None:
    """Set the format, translations and search text of `item`, which has its new original."""
    item.translations, item.outdated_translations = merge_translations(
        item, request, is_original_changed=is_original_changed
    )
    item.text_format = request.text_format or item.text_format or TextFormat.MARKDOWN
    update_search_text(item)


def restore_original_fields(
    item: Translatable, request: TranslatableRequest[Any], language: Language | None
) -> None:
    """A client that predates `translations` sends back the translated fields that it has read."""
    if request.translations is not None:
        return
    for name, text in item.get_translation(language).items():
        if text and getattr(request, name) == text:
            setattr(request, name, getattr(item, name))
