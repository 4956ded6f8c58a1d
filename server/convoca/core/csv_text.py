"""CSV that a spreadsheet opens as UTF-8, without running any cell as a formula."""

import csv
import re
from collections.abc import Iterable
from io import StringIO

# A spreadsheet that splits on semicolons or tabs, as many locales do, ignores the quotes of a
# comma-separated cell. A formula can then also start after such a delimiter or a line break.
CELL_START_PATTERN = r"(?:^|(?<=[;\t\r\n]))"
# A text that already has an apostrophe gets another, so that escaping can be reversed.
FORMULA_PATTERN = r"""(?=[ "']*[-=+@＝＋－＠])"""
FORMULA_START = re.compile(CELL_START_PATTERN + FORMULA_PATTERN)
FORMULA_ESCAPE = re.compile(f"{CELL_START_PATTERN}'{FORMULA_PATTERN}")
# Makes Excel read the file as UTF-8.
BYTE_ORDER_MARK = "\ufeff"


def escape_formula(cell: object) -> object:
    return FORMULA_START.sub("'", cell) if isinstance(cell, str) else cell


def unescape_formula(text: str) -> str:
    return FORMULA_ESCAPE.sub("", text)


def render_csv(rows: Iterable[Iterable[object]]) -> str:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(escape_formula, row) for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()
