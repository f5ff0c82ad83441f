from datetime import timedelta

import pytest
from django.utils import timezone

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.posts.tests.api import list_post_ids, list_sign_offs
from shiftpin.posts.tests.factories import AcknowledgementFactory, PostFactory
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.timekeeping.tests.factories import TimeEntryFactory


@pytest.mark.parametrize(
    ("record_factory", "values", "expected_count"),
    [
        (ShiftFactory, {"start": "2026-11-07T09:00Z"}, 1),
        (ShiftFactory, {"start": "2026-11-07T08:59Z"}, 0),
        (ShiftFactory, {"start": "2027-06-01T09:00Z"}, 1),
        (ShiftFactory, {"start": "2026-12-07T09:00Z", "status": "draft"}, 0),
        (ShiftFactory, {"start": "2026-12-07T09:00Z", "status": "cancelled"}, 0),
        (TimeEntryFactory, {"start": "2026-11-07T09:00Z"}, 1),
        (TimeEntryFactory, {"start": "2026-11-07T08:59Z"}, 0),
    ],
)
def test_site_audience_starts_30_days_before_the_post(
    admin_client, employee, employee_client, site_post, record_factory, values, expected_count
):
    record_factory(user=employee, site=site_post.site, **values)

    assert len(list_post_ids(employee_client)) == expected_count
    assert len(list_sign_offs(admin_client, site_post)) == expected_count


def test_site_post_is_hidden_from_employee_of_another_site(employee, employee_client, site_post):
    ShiftFactory(user=employee, start="2026-12-07T09:00Z")

    assert employee_client.get(f"/posts/{site_post.id}").status_code == 404


def test_company_audience_omits_author_and_inactive_users(company, admin_client, employee, post):
    UserFactory(company=company, active=False)

    assert [row["user_name"] for row in list_sign_offs(admin_client, post)] == ["Dan Okafor"]


def test_sign_off_sheet_keeps_a_former_employee_who_signed(admin_client, post):
    AcknowledgementFactory(post=post, user__name="Tom Berg", user__active=False)

    assert [row["user_name"] for row in list_sign_offs(admin_client, post)] == ["Tom Berg"]


def test_visitor_who_signed_can_read_the_post(employee, employee_client, site_post):
    AcknowledgementFactory(post=site_post, user=employee)

    assert list_post_ids(employee_client) == [str(site_post.id)]


def test_only_unacknowledged_posts_need_action(admin, employee, employee_client, post):
    AcknowledgementFactory(post__author=admin, user=employee)

    assert list_post_ids(employee_client, needs_action=True) == [str(post.id)]


def test_post_needs_no_action_from_its_author(admin_client, post):
    assert list_post_ids(admin_client, needs_action=True) == []


@pytest.mark.parametrize(
    ("kind", "requires_signature", "expected_count"),
    [("news", False, 0), ("news", True, 1), ("order", False, 1)],
)
def test_only_unsigned_news_stops_needing_action_after_30_days(
    admin, employee_client, kind, requires_signature, expected_count
):
    created_at = timezone.now() - timedelta(days=31)
    PostFactory(
        author=admin, kind=kind, requires_signature=requires_signature, created_at=created_at
    )

    assert len(list_post_ids(employee_client, needs_action=True)) == expected_count
