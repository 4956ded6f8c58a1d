from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import Locale, dates, lists, numbers

from convoca.core.translations import get_translation, load_catalog
from convoca.models.users import Language

LANGUAGE_NAMES = {
    Language.EN: "English",
    Language.ES: "Español",
    Language.AR: "العربية",
    Language.FR: "Français",
    Language.RU: "Русский",
}


@dataclass(frozen=True)
class Localizer:
    """Translates and formats for one reader. Digits are ASCII in every language, as in the app."""

    language: Language
    time_zone: str = "UTC"

    @property
    def direction(self) -> str:
        return Locale(self.language).text_direction

    def translate(self, path: str, /, count: int | None = None, **values: object) -> str:
        """Return the text at `path`, "section.key". `count` selects key_one, key_few and so on."""
        section, key = path.split(".")
        if count is not None:
            plural_key = f"{key}_{Locale(self.language).plural_form(count)}"
            has_plural_key = plural_key in load_catalog(self.language)[section]
            key = plural_key if has_plural_key else f"{key}_other"
            values["count"] = self.format_number(count)
        return get_translation(self.language, section, key).format_map(values)

    def format_number(self, value: float | Decimal) -> str:
        return numbers.format_decimal(value, locale=self.language, decimal_quantization=False)

    def format_list(self, items: Sequence[str]) -> str:
        return lists.format_list(items, locale=self.language)

    def format_date(self, value: date) -> str:
        """Format a calendar date as it is, and an instant as its date in `time_zone`."""
        if isinstance(value, datetime):
            value = value.astimezone(ZoneInfo(self.time_zone))
        return dates.format_date(value, "long", self.language)

    def format_time(self, instant: datetime) -> str:
        return dates.format_time(instant, "short", ZoneInfo(self.time_zone), self.language)

    def format_datetime(self, instant: datetime) -> str:
        return self.translate(
            "page.date_and_time", date=self.format_date(instant), time=self.format_time(instant)
        )
