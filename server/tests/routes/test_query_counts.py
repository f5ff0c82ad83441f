from collections import Counter

import pytest
from django.db import connection

from tests.routes.operations import COLLECTION_READS


@pytest.mark.parametrize("operation", COLLECTION_READS, ids=str)
def test_collection_runs_no_query_per_row(admin_client, operation):
    count_by_statement = Counter()

    def count_statement(execute, sql, *arguments):
        count_by_statement[sql] += 1
        return execute(sql, *arguments)

    with connection.execute_wrapper(count_statement):
        operation.send_request(admin_client).getvalue()

    assert [sql for sql, count in count_by_statement.items() if count > 2] == []
