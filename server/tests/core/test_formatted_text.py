import pytest

from convoca.core.formatted_text import TextFormat, convert_to_html, convert_to_plain_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("# Heat\n\nCall **311**.\nToday.", "Heat\n\nCall 311.\nToday."),
        ("- Water\n- Gas\n\nThanks", "• Water\n• Gas\n\nThanks"),
        ("4. Roof\n9. Boiler", "4. Roof\n9. Boiler"),
        ("See [the lease](https://example.org)", "See the lease"),
        ("2*3*4, __init__ and <b>", "2*3*4, __init__ and <b>"),
        ("Before\n\n" + "- " * 60 + "\n\nAfter", "Before\n\nAfter"),
    ],
)
def test_plain_text_keeps_every_word_and_no_markup(text, expected):
    assert convert_to_plain_text(text, TextFormat.MARKDOWN) == expected


def test_each_html_paragraph_has_its_own_direction():
    html = convert_to_html("**Hello**\n\nمرحبا", TextFormat.MARKDOWN)

    assert '<p dir="auto"><strong>Hello</strong></p>\n<p dir="auto">مرحبا</p>' in html


@pytest.mark.parametrize("text_format", TextFormat)
@pytest.mark.parametrize(
    ("text", "element"),
    [
        ("<script>alert(1)</script>", "<script"),
        ("![Mould](https://example.org/mould.png)", "<img"),
        ("[Lease](javascript:alert(1))", "<a"),
        ("[Lease](convoca://join?code=1)", "<a"),
    ],
)
def test_html_has_no_element_outside_the_subset(text, element, text_format):
    assert element not in convert_to_html(text, text_format)


def test_html_list_keeps_the_typed_numbers():
    assert 'value="9">Boiler' in convert_to_html("4. Roof\n9. Boiler", TextFormat.MARKDOWN)


def test_html_of_a_plain_text_keeps_its_markup_characters():
    assert "# 4B<br>**urgent**" in convert_to_html("# 4B\n**urgent**", TextFormat.PLAIN)
