"""Finds a spreadsheet's header, and assigns a field to each column."""

from dataclasses import dataclass
from itertools import islice

from convoca.roster.imports.csv_rows import read_csv_rows
from convoca.roster.imports.rows import (
    HEADER_SEARCH_ROW_COUNT,
    SpreadsheetRow,
    require_row_count,
)
from convoca.roster.imports.schemas import ImportColumn, ImportField, ImportOptions
from convoca.roster.imports.vocabulary import is_placeholder, is_total_label, recognize_fields
from convoca.roster.imports.xlsx_rows import read_xlsx_rows

ZIP_SIGNATURE = b"PK\x03\x04"
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 60
NAME_FIELDS = [ImportField.FIRST_NAME, ImportField.DISPLAY_NAME, ImportField.LAST_NAME]


@dataclass(frozen=True)
class Table:
    # The non-empty columns, by index.
    columns: dict[int, ImportColumn]
    rows: list[SpreadsheetRow]
    is_header_recognized: bool

    @property
    def has_name_column(self) -> bool:
        return any(column.field in NAME_FIELDS for column in self.columns.values())

    def get_header(self, field: ImportField) -> str:
        return next(
            (column.header for column in self.columns.values() if column.field is field), ""
        )

    def get_texts(self, row: SpreadsheetRow) -> dict[ImportField, str]:
        texts: dict[ImportField, str] = {}
        for index, text in sorted(row.cells.items()):
            field = self.columns[index].field
            if field is not ImportField.SKIP and not is_placeholder(text):
                texts[field] = f"{texts[field]} {text}" if field in texts else text
        return texts


def count_title_rows(rows: list[SpreadsheetRow]) -> int:
    """Count the single-cell rows above the first row with several cells."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    return next((index for index, row in enumerate(first_rows) if len(row.cells) > 1), 0)


def find_header_index(rows: list[SpreadsheetRow]) -> int | None:
    scores = {}
    for index, row in enumerate(rows[:HEADER_SEARCH_ROW_COUNT]):
        field_count = len(recognize_fields(row.cells))
        # Inside a table, a single match is a value such as "Tenant".
        is_inside_table = any(len(earlier_row.cells) > 1 for earlier_row in rows[:index])
        if field_count >= (2 if is_inside_table else 1):
            scores[index] = (field_count, len(row.cells))
    return max(scores, key=lambda index: scores[index], default=None)


def list_samples(rows: list[SpreadsheetRow], column_index: int) -> list[str]:
    texts = (row.cells[column_index] for row in rows if column_index in row.cells)
    return [text[:MAX_SAMPLE_LENGTH] for text in islice(texts, SAMPLE_COUNT)]


def read_table(content: bytes, options: ImportOptions) -> Table:
    rows = read_xlsx_rows(content) if content.startswith(ZIP_SIGNATURE) else read_csv_rows(content)
    header_index = find_header_index(rows)
    is_header_recognized = header_index is not None
    if header_index is None and options.has_header and rows:
        header_index = count_title_rows(rows)

    headers = {}
    if header_index is not None:
        headers = rows[header_index].cells
        # A printed report repeats its header on every page.
        rows = [row for row in rows[header_index:] if row.cells != headers]
    if rows and is_total_label(next(iter(rows[-1].cells.values()))):
        rows.pop()
    require_row_count(len(rows))

    indexes = sorted({index for row in rows for index in row.cells}.union(headers))
    fields = dict(zip(indexes, options.columns, strict=False)) or recognize_fields(headers)
    columns = {
        index: ImportColumn(
            header=headers.get(index, "")[:MAX_SAMPLE_LENGTH],
            samples=list_samples(rows, index),
            field=fields.get(index, ImportField.SKIP),
        )
        for index in indexes
    }
    return Table(columns, rows, is_header_recognized)
