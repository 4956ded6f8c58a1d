import re
from collections.abc import Iterator
from io import BytesIO

from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange
from openpyxl.worksheet.worksheet import Worksheet

from convoca.core.errors import ApiError, ErrorCode, InvalidInputError, PayloadTooLargeError
from convoca.roster.imports.rows import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_NUMBER,
    SpreadsheetRow,
    build_rows,
    collect_rows,
    require_row_count,
)
from convoca.roster.imports.schemas import MAX_COLUMN_COUNT
from convoca.roster.imports.vocabulary import recognize_fields

MAX_UNPACKED_BYTES = 30 * 1024**2
MAX_SHEET_COUNT = 10
ZERO_PADDED_FORMAT = re.compile("0+")
CELL_VALUE_END = re.compile(rb"[^>]</[vt]>")
# openpyxl does not report merged cells in its streaming mode.
MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]+[0-9]+:[A-Z]+[0-9]+)"')


def format_cell(value: object, number_format: str) -> str:
    """Return a cell's text as the spreadsheet shows it: 7 in the format "000" is "007"."""
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    if isinstance(value, int) and ZERO_PADDED_FORMAT.fullmatch(number_format):
        return str(value).zfill(len(number_format))
    return str(value)


def parse_sheet_rows(sheet: Worksheet, max_row_number: int) -> Iterator[SpreadsheetRow]:
    # Explicit bounds replace the sheet's declared size, which some programs understate.
    return build_rows(
        [
            (index, format_cell(cell.value, cell.number_format))
            for index, cell in enumerate(cells)
            if cell.value is not None
        ]
        for cells in sheet.iter_rows(max_row=max_row_number, max_col=MAX_COLUMN_COUNT)
    )


def score_sheet(sheet: Worksheet) -> tuple[int, int]:
    """Rank by recognized headers, then by length, so that a cover sheet loses to the table."""
    rows = list(parse_sheet_rows(sheet, HEADER_SEARCH_ROW_COUNT))
    field_count = max((len(recognize_fields(row.cells)) for row in rows), default=0)
    # Of several tables, the first wins: a later one may list former residents.
    return (2, 0) if field_count > 1 else (field_count, len(rows))


def count_filled_rows(sheet_xml: bytes) -> int:
    """Estimate the row count without parsing, which takes seconds to reach the row limit."""
    return sum(bool(CELL_VALUE_END.search(row_xml)) for row_xml in sheet_xml.split(b"</row>"))


def fill_merged_cells(rows: list[SpreadsheetRow], sheet_xml: bytes) -> None:
    """Repeat the value of a vertically merged cell, such as a unit, in each of its rows."""
    ranges = (CellRange(reference.decode()) for reference in MERGED_RANGE.findall(sheet_xml))
    last_row_numbers = {(merged.min_row, merged.min_col - 1): merged.max_row for merged in ranges}
    merged_cells: dict[int, tuple[str, int]] = {}
    for row in rows:
        for index, text in row.cells.items():
            if last_row_number := last_row_numbers.get((row.number, index)):
                merged_cells[index] = (text, last_row_number)
        for index, (text, last_row_number) in merged_cells.items():
            if row.number <= last_row_number:
                row.cells[index] = text


def parse_workbook_rows(reader: ExcelReader) -> list[SpreadsheetRow]:
    # zipfile never returns more bytes than an entry declares.
    unpacked_bytes = sum(entry.file_size for entry in reader.archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise PayloadTooLargeError(
            ErrorCode.SPREADSHEET_TOO_LARGE,
            f"unpacked_bytes={unpacked_bytes} exceeds {MAX_UNPACKED_BYTES}",
        )

    reader.read()
    sheets = [sheet for sheet in reader.wb.worksheets if sheet.sheet_state == "visible"]
    sheet = max(sheets[:MAX_SHEET_COUNT], key=score_sheet)
    paths = {child.name: relation.target for child, relation in reader.parser.find_sheets()}
    sheet_xml = reader.archive.read(paths[sheet.title])
    require_row_count(count_filled_rows(sheet_xml) - HEADER_SEARCH_ROW_COUNT)

    rows = collect_rows(parse_sheet_rows(sheet, MAX_ROW_NUMBER))
    fill_merged_cells(rows, sheet_xml)
    return rows


def read_xlsx_rows(content: bytes) -> list[SpreadsheetRow]:
    try:
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True)
        with reader.archive:
            return parse_workbook_rows(reader)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no common exception class for a malformed workbook.
        detail = f"XLSX: {type(error).__name__}"
        raise InvalidInputError(ErrorCode.SPREADSHEET_UNREADABLE, detail) from error
