from datetime import UTC, date, datetime

import pytest

from convoca.authorization.accept_language import parse_accept_language
from convoca.models.users import Language
from convoca.rendering.localizer import Localizer

INSTANT = datetime(2031, 3, 1, 2, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("es-419,es;q=0.9,en;q=0.8", "es"),
        ("de-DE, de;q=0.9, RU;q=0.5", "ru"),
        ("en;q=0.3, fr-CA ; q=0.7", "fr"),
        ("ar,en", "ar"),
        ("fr;q=0", None),
        ("fr;q=high, est, *", None),
        ("", None),
    ],
)
def test_accept_language_selects_the_best_supported_language(header, expected_language):
    assert parse_accept_language(header) == expected_language


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (Language.EN, "February 28, 2031, 9:30\u202fPM"),
        (Language.FR, "28 février 2031 à 21:30"),
        (Language.AR, "28 فبراير 2031، 9:30 م"),
    ],
)
def test_instant_is_formatted_in_the_time_zone(language, expected_text):
    assert Localizer(language, "America/New_York").format_datetime(INSTANT) == expected_text


def test_calendar_date_ignores_the_time_zone():
    localizer = Localizer(Language.EN, "America/New_York")

    assert localizer.format_date(date(2031, 3, 1)) == "March 1, 2031"
