from convoca.core.search_text import WORD
from convoca.core.text import build_excerpt
from convoca.search.schemas import ExcerptSegment

# Short enough for the match to be within the first two lines on a narrow screen.
MAX_LEADING_LENGTH = 30


def cut_before_first_match(text: str, matching_words: set[str]) -> str:
    words = list(WORD.finditer(text))
    match_index = next((word.start() for word in words if word[0] in matching_words), 0)
    if match_index <= MAX_LEADING_LENGTH:
        return text
    first_word = next(word for word in words if word.start() >= match_index - MAX_LEADING_LENGTH)
    return "…" + text[first_word.start() :]


def build_match_excerpt(text: str, matching_words: set[str]) -> list[ExcerptSegment]:
    """Quote `text` around its first word in `matching_words`, or else from its start."""
    excerpt = build_excerpt(cut_before_first_match(text, matching_words))
    segments = []
    end_index = 0
    for word in WORD.finditer(excerpt):
        if word[0] in matching_words:
            segments.append(ExcerptSegment(text=excerpt[end_index : word.start()], is_match=False))
            segments.append(ExcerptSegment(text=word[0], is_match=True))
            end_index = word.end()
    segments.append(ExcerptSegment(text=excerpt[end_index:], is_match=False))
    return [segment for segment in segments if segment.text]
