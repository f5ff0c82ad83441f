from types import SimpleNamespace

import pytest
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from shiftpin.companies.models import Company
from shiftpin.companies.tests.factories import CompanyFactory
from shiftpin.core.pagination import KeysetPagination, encode_cursor

pytestmark = pytest.mark.django_db


def get_page(url, ordering):
    pagination = KeysetPagination()
    request = Request(APIRequestFactory().get(url))
    view = SimpleNamespace(ordering=ordering)
    return pagination.paginate_queryset(Company.objects.all(), request, view), pagination.next_url


def get_all_rows(url, ordering):
    rows = []
    while url:
        page, url = get_page(url, ordering)
        rows.extend(page)
    return rows


def test_pages_hold_each_of_many_equal_rows_once():
    companies = Company.objects.bulk_create(CompanyFactory.build_batch(1600, name="Equal"))

    rows = get_all_rows("/?page_size=500", ("name",))

    assert [row.id for row in rows] == sorted(company.id for company in companies)


def test_pages_follow_an_ordering_with_mixed_directions():
    for name, first_weekday in [("B", 1), ("A", 1), ("B", 2), ("A", 2)]:
        CompanyFactory(name=name, first_weekday=first_weekday)

    rows = get_all_rows("/?page_size=1", ("name", "-first_weekday"))

    assert [f"{row.name}{row.first_weekday}" for row in rows] == ["A2", "A1", "B2", "B1"]


def test_row_inserted_between_pages_repeats_no_row():
    oldest, _ = CompanyFactory.create_batch(2)
    _, next_url = get_page("/?page_size=1", ("-created_at",))
    CompanyFactory()

    assert get_all_rows(next_url, ("-created_at",)) == [oldest]


def test_full_last_page_has_no_next_url():
    CompanyFactory.create_batch(2)

    _, next_url = get_page("/?page_size=2", ("name",))

    assert next_url is None


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("page_size", "0"),
        ("page_size", "501"),
        ("cursor", "not-base64"),
        ("cursor", encode_cursor(["too few values"])),
        ("cursor", encode_cursor(["not a time", "not an id"])),
    ],
)
def test_invalid_parameter_is_named(parameter, value):
    with pytest.raises(ValidationError) as error:
        get_page(f"/?{parameter}={value}", ("-created_at",))

    assert list(error.value.detail) == [parameter]
