import csv
import io
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.employees.csv_import.columns import find_column_indexes, is_header, normalize_heading

MAX_ROW_COUNT = 5000
MAX_TITLE_ROW_COUNT = 20
DELIMITERS = (",", ";", "\t", "|")

Record = tuple[int, list[str]]


class FileError(ValidationError):
    def __init__(self, message: str, *, code: str) -> None:
        super().__init__({"file": [message]}, code=code)


@dataclass(frozen=True)
class TableRow:
    row_number: int
    # Blank cells are omitted.
    cell_by_column: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_columns: list[str]


def decode_file(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise FileError(
            _("This file can't be read. In your spreadsheet, choose Save As, then “CSV UTF-8”."),
            code="not_utf8",
        ) from error


def build_quotation_error(row_number: int) -> FileError:
    message = _("Row %(row_number)d can't be read. Check its quotation marks.")
    return FileError(message % {"row_number": row_number}, code="malformed_csv")


def iterate_records(text: str, *, delimiter: str) -> Iterator[Record]:
    """Yield the spreadsheet row number and the trimmed cells of each row that is not blank."""
    # The appended empty line is the last record, unless an unclosed quotation mark includes it.
    lines = io.StringIO(f"{text}\r\n\r\n", newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [cell.strip() for cell in raw_cells]
            if any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise build_quotation_error(row_number + 1) from error
    if raw_cells:
        raise build_quotation_error(row_number)


def find_header(text: str) -> tuple[list[str], Iterator[Record]]:
    """Return the header and the records below it, using the delimiter that yields a header."""
    for delimiter in DELIMITERS:
        records = iterate_records(text, delimiter=delimiter)
        # The wrong delimiter can make valid quotation marks look unclosed.
        with suppress(FileError):
            for _row_number, cells in islice(records, MAX_TITLE_ROW_COUNT + 1):
                if is_header(cells):
                    return cells, records
    raise FileError(
        _("The file needs a row of headings with at least Name and Email, saved as “CSV UTF-8”."),
        code="missing_header",
    )


def validate_unique_headings(header: list[str], *, index_by_column: dict[str, int]) -> None:
    count_by_heading = Counter(map(normalize_heading, header))
    for index in index_by_column.values():
        if count_by_heading[normalize_heading(header[index])] > 1:
            raise FileError(
                _("Two columns are headed “%(heading)s”. Remove or rename one.")
                % {"heading": header[index]},
                code="duplicate_column",
            )


def validate_row_count(row_count: int) -> None:
    if row_count == 0:
        raise FileError(_("The file has nobody below its headings."), code="no_rows")
    if row_count > MAX_ROW_COUNT:
        raise FileError(
            _("The file has more than %(limit)d rows. Split it into smaller files.")
            % {"limit": MAX_ROW_COUNT},
            code="too_many_rows",
        )


def read_table(content: bytes) -> Table:
    header, records = find_header(decode_file(content))
    index_by_column = find_column_indexes(header)
    validate_unique_headings(header, index_by_column=index_by_column)
    rows = [
        TableRow(
            row_number=row_number,
            cell_by_column={
                column: cells[index]
                for column, index in index_by_column.items()
                if index < len(cells) and cells[index]
            },
            has_extra_cells=any(cells[len(header) :]),
        )
        for row_number, cells in islice(records, MAX_ROW_COUNT + 1)
    ]
    validate_row_count(len(rows))
    used_indexes = set(index_by_column.values())
    ignored_columns = [
        heading for index, heading in enumerate(header) if heading and index not in used_indexes
    ]
    return Table(rows=rows, ignored_columns=ignored_columns)
