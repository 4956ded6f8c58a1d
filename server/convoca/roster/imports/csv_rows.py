import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from convoca.core.csv_text import unescape_formula
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.roster.imports.rows import (
    HEADER_SEARCH_ROW_COUNT,
    SpreadsheetRow,
    build_rows,
    collect_rows,
)
from convoca.roster.imports.schemas import MAX_COLUMN_COUNT
from convoca.roster.imports.vocabulary import recognize_fields

# The tab comes first, so that a single column of "Last, First" names is not split.
DELIMITERS = "\t;,"


def parse_csv_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[SpreadsheetRow]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    return build_rows(
        enumerate(map(unescape_formula, record[:MAX_COLUMN_COUNT])) if any(record) else ()
        for record in reader
    )


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Rank by recognized headers, then by split cells. A title line misleads `csv.Sniffer`."""
    rows = list(islice(parse_csv_rows(text, delimiter, strict=False), HEADER_SEARCH_ROW_COUNT))
    header_scores = [
        (len(fields), len(row.cells)) for row in rows if (fields := recognize_fields(row.cells))
    ]
    return max(header_scores, default=(0, sum(len(row.cells) > 1 for row in rows)))


def read_csv_rows(content: bytes) -> list[SpreadsheetRow]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        detail = f"invalid UTF-8 at byte offset={error.start}; save the file as CSV UTF-8 or XLSX"
        raise InvalidInputError(ErrorCode.SPREADSHEET_NOT_UTF8, detail) from error
    if "\x00" in text:
        detail = "the file contains NUL; save it as CSV UTF-8 or XLSX"
        raise InvalidInputError(ErrorCode.SPREADSHEET_NOT_UTF8, detail)

    try:
        delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
        # Without strict=True, an unclosed quote would turn all later rows into one cell.
        return collect_rows(parse_csv_rows(text, delimiter, strict=True))
    except csv.Error as error:
        raise InvalidInputError(ErrorCode.SPREADSHEET_UNREADABLE, f"CSV: {error}") from error
