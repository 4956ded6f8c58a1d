import pytest

from convoca.core.text import (
    build_comparison_key,
    build_excerpt,
    build_natural_sort_key,
    normalize_code,
    normalize_email,
    normalize_search_text,
)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("  María\n ORTIZ ", "maria ortiz"),
        ("Cœur d’Or", "coeur d'or"),
        ("Straße", "strasse"),
        ("Пётр", "петр"),
        ("مُحَمَّد", "محمد"),
        ("أحـــمد", "احمد"),
        ("فاطمة مصطفى", "فاطمه مصطفي"),
        ("\u200fشقة ١٢", "شقه 12"),
    ],
)
def test_search_text_ignores_case_marks_and_spacing(text, expected_text):
    assert normalize_search_text(text) == expected_text


@pytest.mark.parametrize(
    "code", ["abcd-2345", " ABCD 2345\n", "\u200eABCD–٢٣٤٥", "ＡＢＣＤ２３４５"]
)
def test_code_ignores_case_separators_and_digit_script(code):
    assert normalize_code(code) == "ABCD2345"


def test_email_ignores_case_direction_marks_and_digit_script():
    assert normalize_email("\u200f Flat١٢@Example.org ") == "flat12@example.org"


@pytest.mark.parametrize(
    ("text", "expected_excerpt"),
    [("One\n\ntwo", "One two"), ("x" * 201, "x" * 200), ("One" + "\n" * 200 + "two", "One two")],
    ids=["line breaks", "long text", "long gap"],
)
def test_excerpt_is_one_line_of_at_most_200_characters(text, expected_excerpt):
    assert build_excerpt(text) == expected_excerpt


@pytest.mark.parametrize("text", ["Roof\u200f", "\u200e ROOF", "Ro\u200dof", "Roof \u3164"])
def test_comparison_key_ignores_case_and_invisible_characters(text):
    assert build_comparison_key(text) == "roof"


@pytest.mark.parametrize("text", ["👩\u200d🔧", "می\u200cخواهم", "🏴\U000e0067\U000e0062"])
def test_comparison_key_keeps_characters_that_change_their_neighbours(text):
    assert build_comparison_key(text) == text


def test_natural_sort_key_orders_numbers_by_value():
    names = ["Floor 11", "floor ٢", "Floor 1"]

    assert sorted(names, key=build_natural_sort_key) == ["Floor 1", "floor ٢", "Floor 11"]
