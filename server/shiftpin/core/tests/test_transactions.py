from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection, transaction

from shiftpin.companies.models import Company
from shiftpin.companies.tests.factories import CompanyFactory
from shiftpin.core.transactions import write_transaction

pytestmark = pytest.mark.django_db(transaction=True)


def create_company_in_another_thread():
    with ThreadPoolExecutor(1) as executor:
        executor.submit(write_transaction()(CompanyFactory.create)).result(timeout=30)
        executor.submit(lambda: connection.close())


@write_transaction()
def create_company_and_fail():
    CompanyFactory()
    raise RuntimeError


def test_failure_rolls_back_and_admits_the_next_writer():
    with pytest.raises(RuntimeError):
        create_company_and_fail()

    create_company_in_another_thread()

    assert Company.objects.count() == 1


def test_commit_callback_does_not_block_other_writers():
    with write_transaction():
        transaction.on_commit(create_company_in_another_thread)

    assert Company.objects.count() == 1
