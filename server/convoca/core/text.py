import unicodedata

# Characters that NFKD does not decompose but that users type interchangeably.
SEARCH_EQUIVALENTS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "’": "'", "‘": "'"}
    | {"ة": "ه", "ى": "ي", "ـ": ""}
)
IGNORED_SEARCH_CATEGORIES = {"Mn", "Cf"}
EXCERPT_LENGTH = 200


def convert_digits_to_ascii(text: str) -> str:
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def normalize_search_text(*texts: str) -> str:
    """Join `texts` without letter case, accents, Arabic diacritics or repeated whitespace."""
    decomposed = unicodedata.normalize("NFKD", " ".join(texts)).casefold()
    base_characters = "".join(
        character
        for character in decomposed
        if unicodedata.category(character) not in IGNORED_SEARCH_CATEGORIES
    )
    return " ".join(convert_digits_to_ascii(base_characters).translate(SEARCH_EQUIVALENTS).split())


def normalize_code(code: str) -> str:
    """Return a typed sign-in or invite code in upper case, with ASCII digits and no separators."""
    return "".join(filter(str.isalnum, normalize_search_text(code))).upper()


def build_excerpt(text: str) -> str:
    return " ".join(text.split())[:EXCERPT_LENGTH]


def normalize_email(email: str) -> str:
    """Return `email` trimmed, in lower case, with ASCII digits and without direction marks."""
    visible_text = "".join(
        character for character in email if unicodedata.category(character) != "Cf"
    )
    return convert_digits_to_ascii(visible_text).strip().lower()
