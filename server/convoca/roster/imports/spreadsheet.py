"""Reads the non-empty rows of a CSV or XLSX file."""

import csv
import re
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook

from convoca.core.csv_text import unescape_formula
from convoca.core.errors import ApiError, ErrorCode, InvalidInputError, PayloadTooLargeError
from convoca.core.text import is_blank_text
from convoca.roster.imports.schemas import MAX_COLUMN_COUNT
from convoca.roster.imports.vocabulary import recognize_fields
from convoca.roster.schemas import MAX_ENTRY_COUNT

# The header is among this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 20
MAX_UNPACKED_BYTES = 30 * 1024**2
MAX_WORKSHEET_ROW_NUMBER = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
# The tab comes first, so that a single column of "Last, First" names is not split.
DELIMITERS = "\t;,"
ZERO_PADDED_FORMAT = re.compile("0+")


@dataclass(frozen=True)
class SpreadsheetRow:
    number: int
    # The non-empty cells, by column index.
    cells: dict[int, str]


def require_row_count(row_count: int) -> None:
    if row_count > MAX_ENTRY_COUNT:
        raise InvalidInputError(
            ErrorCode.ROSTER_TOO_LARGE, f"the file has more than {MAX_ENTRY_COUNT} rows"
        )


def build_rows(records: Iterable[Iterable[tuple[int, str]]]) -> Iterator[SpreadsheetRow]:
    for number, record in enumerate(records, start=1):
        cells = {index: " ".join(text.split()) for index, text in record if not is_blank_text(text)}
        if cells:
            yield SpreadsheetRow(number, cells)


def collect_rows(rows: Iterator[SpreadsheetRow]) -> list[SpreadsheetRow]:
    """Stop reading as soon as `rows` exceeds the limit."""
    collected_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT + MAX_ENTRY_COUNT + 1))
    require_row_count(len(collected_rows) - HEADER_SEARCH_ROW_COUNT)
    return collected_rows


def parse_csv_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[SpreadsheetRow]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    return build_rows(
        enumerate(map(unescape_formula, record[:MAX_COLUMN_COUNT])) if any(record) else ()
        for record in islice(reader, MAX_WORKSHEET_ROW_NUMBER)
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


def format_cell(value: object, number_format: str) -> str:
    """Return a cell's text as the spreadsheet shows it: 7 in the format "000" is "007"."""
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    if isinstance(value, int) and ZERO_PADDED_FORMAT.fullmatch(number_format):
        return str(value).zfill(len(number_format))
    return str(value)


def parse_workbook_rows(content: bytes) -> list[SpreadsheetRow]:
    """Return the rows of the first visible worksheet that has any."""
    # zipfile never returns more bytes than an entry declares.
    with ZipFile(BytesIO(content)) as archive:
        unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise PayloadTooLargeError(
            ErrorCode.SPREADSHEET_TOO_LARGE,
            f"unpacked_bytes={unpacked_bytes} exceeds {MAX_UNPACKED_BYTES}",
        )

    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        for sheet in workbook.worksheets:
            # Some programs declare a size that is smaller than the content.
            sheet.reset_dimensions()
            records = (
                [
                    (index, format_cell(cell.value, cell.number_format))
                    for index, cell in enumerate(cells)
                    if cell.value is not None
                ]
                for cells in sheet.iter_rows(max_col=MAX_COLUMN_COUNT)
            )
            rows = build_rows(islice(records, MAX_WORKSHEET_ROW_NUMBER))
            if sheet.sheet_state == "visible" and (collected_rows := collect_rows(rows)):
                return collected_rows
    return []


def read_spreadsheet_rows(content: bytes) -> list[SpreadsheetRow]:
    if not content.startswith(ZIP_SIGNATURE):
        return read_csv_rows(content)
    try:
        return parse_workbook_rows(content)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no common exception class for a malformed workbook.
        detail = f"XLSX: {type(error).__name__}"
        raise InvalidInputError(ErrorCode.SPREADSHEET_UNREADABLE, detail) from error
