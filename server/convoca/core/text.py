import re
import unicodedata

# Characters that NFKD does not decompose but that users type interchangeably.
SEARCH_EQUIVALENTS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "’": "'", "‘": "'"}
    | {"ة": "ه", "ى": "ي", "ـ": ""}
)
IGNORED_SEARCH_CATEGORIES = {"Mn", "Cf"}
EXCERPT_LENGTH = 200
# Control characters, Unicode's default-ignorable code points, and the blank Braille pattern.
INVISIBLE_CHARACTER = re.compile(
    r"[\x00-\x1f\x7f-\x9f\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f"
    r"\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb"
    r"\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]"
)
# These change how their neighbours look: joiners inside a word or an emoji, and a flag's tags.
SHAPING_PATTERN = (
    r"(?<=[\u0620-\U0001faff])[\u200c\u200d](?=[\u0620-\U0001faff])|[\U000e0061-\U000e007a]"
)
INEFFECTIVE_CHARACTER = re.compile(f"(?!{SHAPING_PATTERN}){INVISIBLE_CHARACTER.pattern}")
DIGIT_SEQUENCE = re.compile(r"[0-9]+")
SORT_KEY_NUMBER_WIDTH = 15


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


def is_blank_text(text: str) -> bool:
    return not INVISIBLE_CHARACTER.sub("", text).strip()


def build_comparison_key(text: str) -> str:
    """Return a key that is equal for texts that look the same apart from letter case."""
    words = (INEFFECTIVE_CHARACTER.sub("", word) for word in text.split())
    return unicodedata.normalize("NFC", " ".join(filter(None, words))).casefold()


def build_natural_sort_key(text: str) -> str:
    """Return a key whose code point order puts "Floor 2" before "floor 11"."""
    return DIGIT_SEQUENCE.sub(
        lambda digits: digits[0].zfill(SORT_KEY_NUMBER_WIDTH), normalize_search_text(text)
    )
