import re

from convoca.models.users import Language

LANGUAGE_RANGE = re.compile(
    rf"\s*(?P<language>{'|'.join(Language)})(?:-[\w-]+)?\s*"
    r"(?:;\s*q=(?P<quality>[01](?:\.\d*)?)\s*)?"
)


def parse_accept_language(header: str) -> Language | None:
    """Return the supported language with the highest quality above 0, the first one in a tie."""
    matches = filter(None, map(LANGUAGE_RANGE.fullmatch, header.lower().split(",")))
    best_language, best_quality = None, 0.0
    for match in matches:
        quality = float(match["quality"] or 1)
        if quality > best_quality:
            best_language, best_quality = Language(match["language"]), quality
    return best_language
