"""Splits texts into the word forms that PostgreSQL stems and indexes."""

import re
import unicodedata

from convoca.core.text import normalize_search_text

# Letters and digits, with the accents, Arabic vowels and invisible marks between them.
WORD = re.compile(r"(?:[^\W_]|[\u00ad\u0300-\u036f\u064b-\u065f\u0670\u200c-\u200f])+")
# The article, with an attached conjunction or preposition. PostgreSQL's stemmer cuts a word
# differently when it has one.
ARABIC_ARTICLE = re.compile(r"^[وف]?(?:[بك]?ال|لل)(?=..)")
# PostgreSQL refuses a lexeme of 2 KB.
MAX_FORM_LENGTH = 100


def clean_word_form(form: str) -> str:
    return "".join(filter(str.isalnum, form))[:MAX_FORM_LENGTH]


def list_word_forms(word: str) -> list[str]:
    """List `word` without accents, without an article, and with the accents that stemmers need."""
    plain_form = clean_word_form(normalize_search_text(word))
    if not plain_form:
        return []
    accented_form = clean_word_form(unicodedata.normalize("NFKC", word).casefold())
    return [plain_form, ARABIC_ARTICLE.sub("", plain_form), accented_form]


def build_search_text(*texts: str) -> str:
    """Return the `search_text` by which an item is found. Pass all of its plain texts."""
    words = set(WORD.findall(" ".join(texts)))
    return " ".join(sorted({form for word in words for form in list_word_forms(word)}))
