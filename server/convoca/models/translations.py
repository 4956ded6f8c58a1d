"""Organizers' own translations of an announcement, a poll or an event."""

from typing import Annotated, Any

from sqlalchemy import ColumnElement, Text, cast, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column

from convoca.core.formatted_text import TextFormat
from convoca.models.search import Searchable
from convoca.models.users import Language

# The item's text fields by column name. Readers get the original of a field that is empty.
StoredTranslation = dict[str, Any]
TranslationsByLanguage = Annotated[
    dict[str, StoredTranslation], mapped_column(JSONB, default=dict, server_default="{}")
]
StoredTextFormat = Annotated[TextFormat, mapped_column(default=TextFormat.MARKDOWN)]


class Translated:
    """A `language` of None stands for the original."""

    # Only the translations that readers get.
    translations: Mapped[TranslationsByLanguage]

    def get_translation(self, language: Language | None) -> StoredTranslation:
        return self.translations.get(language, {}) if language else {}

    def translate_field(self, name: str, language: Language | None) -> str:
        return str(self.get_translation(language).get(name) or getattr(self, name))

    def get_translation_language(self, language: Language | None) -> Language | None:
        """Return `language` if its readers get a translation, and None if they get the original."""
        return language if language in self.translations else None

    @classmethod
    def translate_column(
        cls, column: InstrumentedAttribute[str], language: Language | None
    ) -> ColumnElement[str]:
        text = func.jsonb_extract_path_text(cls.translations, cast(language, Text), column.key)
        return func.coalesce(func.nullif(text, ""), column)


class Translatable(Searchable, Translated):
    # Applies to the body or description, in the original and in every translation.
    text_format: Mapped[StoredTextFormat]
    # Translations of an earlier original, which an organizer can bring up to date.
    outdated_translations: Mapped[TranslationsByLanguage]

    def list_plain_texts(
        self, language: Language | None, *, include_urls: bool = False
    ) -> list[str]:
        """List the texts that a reader of `language` gets, without markup, the title first."""
        raise NotImplementedError
