import re

from shiftpin.core.text import normalize_text

# The headings of each column, most specific first, without case, accents, spaces or punctuation.
HEADINGS_BY_COLUMN = {
    "name": (
        "fullname",
        "employeename",
        "staffname",
        "nombrecompleto",
        "name",
        "nombre",
        "employee",
    ),
    "first_name": ("firstname", "givenname", "forename"),
    "last_name": ("lastname", "surname", "familyname", "apellidos", "apellido"),
    "email": ("email", "emailaddress", "workemail", "correoelectronico", "correo"),
    "mobile": (
        "mobile",
        "mobilenumber",
        "mobileno",
        "mobilephone",
        "cell",
        "cellphone",
        "cellnumber",
        "movil",
        "celular",
        "phone",
        "phonenumber",
        "phoneno",
        "telephone",
        "telefono",
    ),
    "role": ("role", "rol"),
    "employee_number": (
        "employeenumber",
        "employeeno",
        "employeeid",
        "staffnumber",
        "staffno",
        "staffid",
        "payrollnumber",
        "payrollno",
        "payrollid",
        "numerodeempleado",
    ),
    "is_subcontractor": ("issubcontractor", "subcontractor", "subcontratista"),
    "subcontractor_company": ("subcontractorcompany", "empresasubcontratista"),
}


def normalize_heading(heading: str) -> str:
    return re.sub(r"[\W_]", "", normalize_text(heading).replace("#", "number"))


def find_column_indexes(cells: list[str]) -> dict[str, int]:
    """Return the index in `cells` of each column's most specific heading."""
    index_by_heading = {normalize_heading(cell): index for index, cell in enumerate(cells)}
    return {
        column: index_by_heading[heading]
        for column, headings in HEADINGS_BY_COLUMN.items()
        for heading in reversed(headings)
        if heading in index_by_heading
    }


def is_header(cells: list[str]) -> bool:
    columns = find_column_indexes(cells)
    return "email" in columns and ("name" in columns or "first_name" in columns)
