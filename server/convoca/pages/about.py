from enum import StrEnum
from pathlib import Path

from markdown_it import MarkdownIt
from markupsafe import Markup

from convoca.models.users import Language

DEFAULT_TEXT_DIRECTORY = Path(__file__).parent / "texts"
# This preset escapes HTML.
MARKDOWN_PARSER = MarkdownIt("js-default")


class AboutPage(StrEnum):
    PRIVACY = "privacy"
    TERMS = "terms"
    CONTACT = "contact"
    ACCOUNT_DELETION = "account-deletion"


def find_text_path(page: AboutPage, language: Language, page_directory: Path | None) -> Path:
    """Prefer the operator's text in any language to the default, which could contradict it."""
    if page_directory is not None:
        for suffix in [f"{language}.md", "md", *(f"{fallback}.md" for fallback in Language)]:
            path = page_directory / f"{page}.{suffix}"
            if path.is_file():
                return path
    return DEFAULT_TEXT_DIRECTORY / f"{page}.{language}.md"


def render_about_text(page: AboutPage, language: Language, page_directory: Path | None) -> Markup:
    path = find_text_path(page, language, page_directory)
    return Markup(MARKDOWN_PARSER.render(path.read_text(encoding="utf-8-sig", errors="replace")))
