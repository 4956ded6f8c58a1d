"""The non-empty rows of a CSV or XLSX file."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.core.text import is_blank_text
from convoca.roster.imports.vocabulary import WORD
from convoca.roster.schemas import MAX_ENTRY_COUNT

# The header is among this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 20
# Excel's limit, which bounds the time spent on empty rows.
MAX_ROW_NUMBER = 1_048_576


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
    for number, record in enumerate(islice(records, MAX_ROW_NUMBER), start=1):
        cells = {index: " ".join(text.split()) for index, text in record if not is_blank_text(text)}
        # A row without a letter or digit is a separator, such as "-----".
        if any(map(WORD.search, cells.values())):
            yield SpreadsheetRow(number, cells)


def collect_rows(rows: Iterator[SpreadsheetRow]) -> list[SpreadsheetRow]:
    """Stop reading as soon as `rows` exceeds the limit."""
    collected_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT + MAX_ENTRY_COUNT + 1))
    require_row_count(len(collected_rows) - HEADER_SEARCH_ROW_COUNT)
    return collected_rows
