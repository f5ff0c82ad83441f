import re
import unicodedata

from django.utils.translation import gettext as _

NAME_COLUMNS = ("name", "first_name", "last_name")
PLACEHOLDERS = ("-", "n/a", "nan", "none", "null")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
FORMULA_ERROR_PATTERN = re.compile(r"#(N/[AD]|\S+[!?])")
# 4.1001E+04, 41001.0 or 41,001.
FORMATTED_NUMBER_PATTERN = re.compile(
    r"\d([.,]\d+E\+?|E\+)\d+|\d+[.,]0+|[1-9]\d{0,2}([., ]\d{3})+", re.IGNORECASE
)


def normalize_cell(cell: str) -> str:
    return " ".join(unicodedata.normalize("NFC", cell).split())


def build_full_name(*, name: str, first_name: str, last_name: str) -> str:
    """Return an empty string unless `name` or `first_name` has a value."""
    if first_name and last_name:
        return f"{first_name} {last_name}"
    if not name:
        return first_name
    # Beside a surname column, "Name" can hold either the given name or the full name.
    includes_last_name = f" {last_name} " in f" {name} ".replace(",", " ") and name != last_name
    return name if includes_last_name else f"{name} {last_name}".strip()


def build_row_data(cell_by_column: dict[str, str]) -> dict[str, str]:
    """Normalize the cells, omit placeholders, and join the name columns into `name`."""
    cells = {column: normalize_cell(cell) for column, cell in cell_by_column.items()}
    data = {
        column: cell
        for column, cell in cells.items()
        if column not in NAME_COLUMNS and cell.lower() not in PLACEHOLDERS
    }
    if name := build_full_name(**{column: cells.get(column, "") for column in NAME_COLUMNS}):
        data["name"] = name
    return data


def find_cell_error(*, column: str, cell: str) -> str | None:
    """Detect a value that a spreadsheet has corrupted, which would pass as free text."""
    if CONTROL_CHARACTER_PATTERN.search(cell):
        return _("This cell has invisible characters. Type it again.")
    if any(FORMULA_ERROR_PATTERN.fullmatch(word) for word in cell.split()):
        return _("“%(cell)s” holds a formula error. Type the value instead.") % {"cell": cell}
    if column == "employee_number" and FORMATTED_NUMBER_PATTERN.fullmatch(cell):
        message = _("“%(cell)s” is formatted as an amount. Enter it as text, with digits only.")
        return message % {"cell": cell}
    return None
