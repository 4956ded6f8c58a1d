"""Renders each text of a blank ballot in all of the ballot's languages."""

from collections.abc import Callable, Mapping
from datetime import date

from markupsafe import Markup

from convoca.core.formatted_text import TextFormat, convert_to_html
from convoca.models.polls import Poll, PollText
from convoca.models.users import Language
from convoca.polls.options import PollOption
from convoca.rendering.localizer import Localizer

INLINE_ELEMENT = Markup('<bdi lang="{}" dir="{}">{}</bdi>')
BLOCK_ELEMENT = Markup('<div lang="{}" dir="{}">{}</div>')


def format_value(localizer: Localizer, value: float | date) -> str:
    if isinstance(value, date):
        return localizer.format_date(value)
    return localizer.format_number(value)


def format_slot(localizer: Localizer, option: PollOption) -> str:
    if option.starts_at and option.ends_at:
        start = localizer.format_datetime(option.starts_at)
        end = localizer.format_time(option.ends_at)
        # UTC stands for an unknown time zone, so it must not be read as local time.
        suffix = " UTC" if localizer.time_zone == "UTC" else ""
        return f"{start} \N{EN DASH} {end}{suffix}"
    return localizer.format_date(option.date) if option.date else ""


class BallotWording:
    def __init__(self, poll: Poll, community_language: Language) -> None:
        translated_languages = [language for language in Language if language in poll.translations]
        self.is_translated = bool(translated_languages)
        self.localizers = {
            language: Localizer(language, poll.time_zone)
            for language in (community_language, *translated_languages)
        }
        # The key None is the original.
        self.poll_texts = {
            language: poll.get_text(language) for language in (None, *self.localizers)
        }
        # The original's language is not stored. An empty `lang` attribute means "unknown".
        self.original_language_tag = (
            "" if community_language in translated_languages else community_language
        )

    def translate(self, path: str, /, **values: float | date) -> Markup:
        texts: dict[Language | None, str] = {}
        for language, localizer in self.localizers.items():
            arguments = {name: format_value(localizer, value) for name, value in values.items()}
            texts[language] = localizer.translate(path, count=None, **arguments)
        return self.render_distinct_texts(texts)

    def render_question(self) -> Markup:
        return self.render_poll_field(lambda text: text.question)

    def render_description(self, text_format: TextFormat) -> Markup:
        return self.render_poll_field(
            lambda text: text.description and convert_to_html(text.description, text_format),
            BLOCK_ELEMENT,
        )

    def render_option_label(self, index: int) -> Markup:
        option = PollOption.model_validate(self.poll_texts[None].options[index])
        slot = self.render_distinct_texts(
            {
                language: format_slot(localizer, option)
                for language, localizer in self.localizers.items()
            }
        )
        return slot or self.render_poll_field(lambda text: text.options[index]["label"])

    def render_option_description(self, index: int) -> Markup:
        return self.render_poll_field(lambda text: text.options[index].get("description", ""))

    def render_poll_field(
        self, get_field: Callable[[PollText], str], element: Markup = INLINE_ELEMENT
    ) -> Markup:
        texts = {language: get_field(text) for language, text in self.poll_texts.items()}
        return self.render_distinct_texts(texts, element)

    def render_distinct_texts(
        self, texts: Mapping[Language | None, str], element: Markup = INLINE_ELEMENT
    ) -> Markup:
        """Render one `element` per distinct non-empty text, in the first language that has it."""
        elements_by_text: dict[str, Markup] = {}
        for language, text in texts.items():
            if text and text not in elements_by_text:
                direction = self.localizers[language].direction if language else "auto"
                language_tag = language or self.original_language_tag
                elements_by_text[text] = element.format(language_tag, direction, text)
        return Markup().join(elements_by_text.values())
