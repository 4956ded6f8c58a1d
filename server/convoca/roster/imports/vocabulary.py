"""Recognizes headers and cell values in all languages."""

import re
from collections.abc import Mapping
from functools import cache, lru_cache

from convoca.core.text import normalize_search_text
from convoca.core.translations import get_translation
from convoca.models.users import Language
from convoca.roster.imports.schemas import ImportField

MAX_TERM_LENGTH = 60
CONTINUABLE_FIELDS = {ImportField.FIRST_NAME, ImportField.LAST_NAME, ImportField.HOUSEHOLD}
PARENTHESIZED_TEXT = re.compile(r"\(.*?\)")
WORD = re.compile(r"[^\W_]+")
# Makes "Unit No." and "N° d'appartement" equal to "Unit" and "Appartement".
HEADER_STOP_WORDS = {"number", "num", "no", "nr", "n", "numero", "de", "del", "du", "d"}
HEADER_STOP_WORDS |= {"номер", "رقم"}
# What people and programs write for "none". As a unit, it would make one household of strangers.
PLACEHOLDER = re.compile(
    r"[-–—.?#]+|#[\w/¡¿]+[!?]|NaN|NULL|(?i:#?n/[ad]|#н/д|none|ninguno|aucun|нет данных|لا يوجد)"
)


def list_terms(language: Language, key: str) -> list[str]:
    """List the spellings of a header or a value. The export uses the first."""
    return get_translation(language, "roster_terms", key).split("|")


def list_words(text: str) -> list[str]:
    return WORD.findall(PARENTHESIZED_TEXT.sub("", normalize_search_text(text[:MAX_TERM_LENGTH])))


def normalize_term(text: str) -> str:
    words = list_words(text)
    return "".join([word for word in words if word not in HEADER_STOP_WORDS] or words)


@cache
def get_term_ranks(key: str) -> dict[str, int]:
    """Map each normalized spelling to its index in its language. A lower one is more specific."""
    return {
        normalize_term(term): rank
        for language in reversed(Language)
        for rank, term in enumerate(list_terms(language, key))
    }


def recognize_fields(headers: Mapping[int, str]) -> dict[int, ImportField]:
    """Map column indexes to fields. A field has one column, or two that are joined."""
    terms = {index: normalize_term(header) for index, header in headers.items()}
    indexes: dict[ImportField, int] = {}
    for field in ImportField:
        ranks = {} if field is ImportField.SKIP else get_term_ranks(field)
        if matches := [(ranks[term], index) for index, term in terms.items() if term in ranks]:
            _, indexes[field] = min(matches)

    # "Nom" or "Nombre" is a whole name, unless another column has the other part.
    name_parts = [ImportField.FIRST_NAME, ImportField.LAST_NAME]
    if len({indexes[part] for part in name_parts if part in indexes}) == len(name_parts):
        indexes.pop(ImportField.DISPLAY_NAME, None)
    elif ImportField.DISPLAY_NAME in indexes:
        indexes = {field: index for field, index in indexes.items() if field not in name_parts}
    # "Address" is the household, or the building if another column has the household.
    fields = {index: field for field, index in reversed(indexes.items())}
    # "Puerta" continues the column "Piso", which alone would make a whole floor one household.
    return fields | {
        index: fields[index - 1]
        for index, term in terms.items()
        if term in get_term_ranks("continuation") and fields.get(index - 1) in CONTINUABLE_FIELDS
    }


@lru_cache
def parse_language(text: str) -> Language | None:
    """The first word decides, so "es-MX" and "Español (México)" are both Spanish."""
    first_word = "".join(list_words(text)[:1])
    return next((language for language in Language if first_word in get_term_ranks(language)), None)


@lru_cache
def parse_boolean(text: str) -> bool | None:
    term = normalize_term(text)
    if term in get_term_ranks("yes"):
        return True
    return False if term in get_term_ranks("no") else None


def is_total_label(text: str) -> bool:
    words = [word for word in list_words(text) if not word.isdigit()]
    return "".join(words) in get_term_ranks("total")


def is_placeholder(text: str) -> bool:
    return PLACEHOLDER.fullmatch(text) is not None
