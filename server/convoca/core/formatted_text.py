"""The Markdown subset of long texts: bold, headings, lists and links.

The app configures the same parser in `src/utils/markdown.ts`.
"""

import re
from collections.abc import Iterator
from enum import StrEnum, auto
from functools import lru_cache

from markdown_it import MarkdownIt
from markdown_it.token import Token
from markupsafe import Markup

ALLOWED_LINK = re.compile(r"https?://|mailto:|tel:", re.IGNORECASE)
EMPHASIS_TAGS = {"em", "strong"}
BOLD_MARKUP = "**"


class TextFormat(StrEnum):
    PLAIN = auto()
    MARKDOWN = auto()


class SubsetParser(MarkdownIt):
    def validateLink(self, url: str) -> bool:
        return ALLOWED_LINK.match(url) is not None


# Without "hr", the separator "- - -" would be a nested list.
PARSER = SubsetParser("zero", {"breaks": True, "maxNesting": 100}).enable(
    ["emphasis", "heading", "hr", "link", "list", "newline"]
)


def parse_markdown(text: str) -> list[Token]:
    """Only `**` is emphasis, so that `2*3*4` and `__init__` keep their characters."""
    tokens = PARSER.parse(text)
    for token in tokens:
        for child in token.children or []:
            if child.tag in EMPHASIS_TAGS and child.markup != BOLD_MARKUP:
                child.type, child.content = "text", child.markup
    return tokens


def iterate_inline_texts(tokens: list[Token], *, include_urls: bool) -> Iterator[str]:
    url = ""
    for token in tokens:
        if token.type == "link_open":
            url = str(token.attrs["href"])
        elif token.type == "link_close" and include_urls:
            yield f" ({url})"
        else:
            yield "\n" if token.tag == "br" else token.content


# Every list of announcements converts the same bodies again for their excerpts.
@lru_cache(maxsize=1000)
def convert_to_plain_text(text: str, text_format: TextFormat, *, include_urls: bool = False) -> str:
    """Return `text` without markup. `include_urls` adds each link's URL after its label."""
    if text_format is TextFormat.PLAIN:
        return text

    parts: list[str] = []
    for token in parse_markdown(text):
        if token.type == "list_item_open":
            parts.append(f"{token.info}{token.markup} " if token.info else "• ")
        elif token.type == "inline":
            parts += [*iterate_inline_texts(token.children or [], include_urls=include_urls), "\n"]
        elif token.level == 0 and token.type.endswith("_close"):
            parts.append("\n")
    return "".join(parts).strip()


def convert_to_html(text: str, text_format: TextFormat) -> Markup:
    """Return HTML that is safe to embed, in which each paragraph has its own direction."""
    if text_format is TextFormat.PLAIN:
        lines = Markup("<br>").join(text.splitlines())
        return Markup('<p class="user-text" dir="auto">{}</p>').format(lines)

    tokens = parse_markdown(text)
    for token in tokens:
        if token.type.startswith("heading_"):
            # The item's title is the page's <h1>.
            token.tag = "h2" if token.tag == "h1" else "h3"
        if token.type == "list_item_open" or (token.level == 0 and token.type.endswith("_open")):
            token.attrSet("dir", "auto")
        if token.type == "list_item_open" and token.info:
            token.attrSet("value", token.info)
    html = PARSER.renderer.render(tokens, PARSER.options, {})
    return Markup(f'<div class="formatted-text">{html}</div>')
