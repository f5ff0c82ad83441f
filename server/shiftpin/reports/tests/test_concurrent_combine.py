from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import httpx

from shiftpin.companies.tests.clients import get_token
from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.reports.tests.factories import DailyReportFactory

# The race is repeated once for each date.
DATES = [f"2026-12-{day:02}" for day in range(1, 11)]


def test_simultaneous_combines_take_each_report_once(cluster, company, site):
    report_ids = [str(DailyReportFactory(site=site, date=date).id) for date in DATES]
    tokens = [get_token(admin) for admin in AdminFactory.create_batch(2, company=company)]
    servers = [cluster.start_web(), cluster.start_web()]
    barrier = Barrier(2, timeout=60)

    def combine_each_date(server, token):
        combined_ids = []
        headers = {"Authorization": f"Bearer {token}"}
        with httpx.Client(base_url=server.url, headers=headers, timeout=60) as client:
            for date in DATES:
                payload = {"id": str(uuid4()), "site_id": str(site.id), "date": date}
                barrier.wait()
                response = client.post("/combined-reports", json=payload)
                assert response.status_code in {201, 409}
                combined_ids += response.json().get("report_ids", [])
        return combined_ids

    with ThreadPoolExecutor(2) as executor:
        first_ids, second_ids = executor.map(combine_each_date, servers, tokens)

    assert sorted(first_ids + second_ids) == sorted(report_ids)
