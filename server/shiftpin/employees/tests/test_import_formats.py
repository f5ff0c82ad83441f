import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from shiftpin.companies.models import User
from shiftpin.companies.tests.clients import get_error
from shiftpin.employees.csv_import.reader import read_table
from shiftpin.employees.tests.imports import import_file, preview_file

CONTENT_BY_FORMAT = {
    "bom_and_crlf": "\ufeffname,email,employee_number\r\nZoë Lee,zoe@example.com,007\r\n",
    "carriage_returns": "name,email,employee_number\rZoë Lee,zoe@example.com,007",
    "decomposed_accents": "name,email,employee_number\nZoe\u0308 Lee,zoe@example.com,007",
    "semicolons": "name;email;employee_number\nZoë Lee;zoe@example.com;007",
    "tabs": "name\temail\temployee_number\nZoë Lee\tzoe@example.com\t007",
    "column_order_and_case": "EMPLOYEE NO.,E-Mail,Full Name\n007,ZOE@Example.com,Zoë Lee",
    "padding": ' name , email , employee_number\n Zoë\u00a0 Lee , "zoe@example.com" , 007 ',
    "empty_rows": "\nname,email,employee_number,,\n,,,,\n\nZoë Lee,zoe@example.com,007,,\n,,\n",
    "title_row": "Staff, January\n\nname;email;employee_number\nZoë Lee;zoe@example.com;007",
    "separate_names": "First name,Surname,Email,Staff ID\nZoë,Lee,zoe@example.com,007",
    "full_name_and_surname": "Name,Surname,Email,Staff ID\nZoë Lee,Lee,zoe@example.com,007",
    "number_sign": "Employee #,First name,Last name,Email\n007,Zoë,Lee,zoe@example.com",
    "employee_initials": "Employee,Forename,Surname,Email,Staff no\nZL,Zoë,Lee,zoe@example.com,007",
    "spanish": "Nombre;Apellidos;Correo;Número de empleado\nZoë;Lee;zoe@example.com;007",
}
CONTENT_BY_ERROR_CODE = {
    "empty": "",
    "not_utf8": "name,email\nZoë,zoe@example.com".encode("cp1252"),
    "missing_header": "Zoe Lee,zoe@example.com",
    "duplicate_column": "name,email,Email\nZoe,zoe@example.com,lee@example.com",
    "no_rows": "name,email\n,\n",
    "too_many_rows": "name,email\n" + "Zoe,zoe@example.com\n" * 5001,
    "malformed_csv": 'name,email,notes\nZoe,zoe@example.com,"open\nAl,al@example.com,\n',
}


@pytest.mark.parametrize("file_format", CONTENT_BY_FORMAT)
def test_spreadsheet_format_is_read(admin_client, file_format):
    import_file(admin_client, CONTENT_BY_FORMAT[file_format])

    user = User.objects.get(email="zoe@example.com")
    assert (user.name, user.employee_number) == ("Zoë Lee", "007")


@pytest.mark.parametrize("code", CONTENT_BY_ERROR_CODE)
def test_unreadable_file_is_refused(admin_client, code):
    assert get_error(import_file(admin_client, CONTENT_BY_ERROR_CODE[code])) == (400, code, "file")


def test_utf16_error_says_how_to_save_the_file(admin_client):
    result = preview_file(admin_client, "name,email".encode("utf-16"))

    assert "CSV UTF-8" in result["errors"][0]["detail"]


def test_file_over_two_megabytes_is_refused(admin_client):
    assert import_file(admin_client, b"x" * (2 * 1024 * 1024 + 1)).status_code == 413


@pytest.mark.parametrize("mobile", ["07700 900123", "+44 7700 900123", "447700900123"])
def test_mobile_is_read_in_the_company_country(admin_client, mobile):
    import_file(admin_client, f"name,email,mobile\nZoe,zoe@example.com,{mobile}")

    assert str(User.objects.get(email="zoe@example.com").mobile) == "+447700900123"


@pytest.mark.parametrize("number", ["4.1001E+04", "41001.0", "41,001", "41 001", "#N/A", "#REF!"])
def test_employee_number_corrupted_by_a_spreadsheet_is_reported(admin_client, number):
    result = preview_file(admin_client, f"name;email;staff id\nZoe;zoe@example.com;{number}")

    assert number in result["errors"][0]["detail"]


@pytest.mark.parametrize("number", ["#41", "1E204", "2024.15", "NB-001"])
def test_employee_number_with_punctuation_is_kept(admin_client, number):
    import_file(admin_client, f"name;email;staff id\nZoe;zoe@example.com;{number}")

    assert User.objects.get(email="zoe@example.com").employee_number == number


def test_placeholder_is_blank_except_in_a_name(admin_client):
    import_file(admin_client, "name,email,subcontractor company\nNan,nan@example.com,N/A")

    user = User.objects.get(email="nan@example.com")
    assert (user.name, user.is_subcontractor) == ("Nan", False)


def test_surname_alone_is_not_a_name(admin_client):
    result = preview_file(admin_client, "first name,surname,email\n,Lee,zoe@example.com")

    assert result["errors"][0]["attr"] == "name"


def test_unknown_columns_are_listed(admin_client):
    result = preview_file(admin_client, "name,Shoe size,email\nZoe,6,zoe@example.com")

    assert result["ignored_columns"] == ["Shoe size"]


def test_row_number_counts_title_and_empty_rows(admin_client):
    result = preview_file(admin_client, 'Staff\nname,email\n"Zoe\nLee",zoe@example.com\n\nAl,al')

    assert result["errors"][0]["row_number"] == 5


@given(
    names=st.lists(st.text('ab ,;"\t\n').map(str.strip).filter(bool), min_size=1, max_size=5),
    delimiter=st.sampled_from(",;\t"),
)
def test_reader_returns_what_a_csv_writer_wrote(names, delimiter):
    output = io.StringIO()
    rows = [["name", "email"], *([name, "zoe@example.com"] for name in names)]
    csv.writer(output, delimiter=delimiter).writerows(rows)

    table = read_table(output.getvalue().encode())

    assert [row.cell_by_column["name"] for row in table.rows] == names
