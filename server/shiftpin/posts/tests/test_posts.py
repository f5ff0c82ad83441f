import pytest
import time_machine

from shiftpin.companies.tests.clients import build_client, get_error
from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.media.tests.factories import PdfFileFactory
from shiftpin.posts.posts import replace_attachments
from shiftpin.posts.tests.api import list_post_ids
from shiftpin.posts.tests.factories import AcknowledgementFactory, PostFactory
from shiftpin.scheduling.tests.factories import ShiftFactory


def create_post(client, **overrides):
    return client.post(
        "/posts", {"kind": "toolbox", "title": "Ladders", "body": "Tie them.", **overrides}
    )


def test_employee_cannot_post(employee_client):
    assert create_post(employee_client).status_code == 403


@time_machine.travel("2026-12-07T09:00Z")
def test_publishing_notifies_only_the_audience(admin_client, employee, other_employee, site):
    ShiftFactory(user=employee, site=site, start="2026-12-07T09:00Z")

    create_post(admin_client, site_id=site.id)

    assert employee.notifications.get().title == "Toolbox talk: Ladders"
    assert not other_employee.notifications.exists()


def test_employee_can_download_an_attachment(admin, admin_client, employee_client):
    file = PdfFileFactory(uploader=admin)

    [attachment] = create_post(admin_client, attachment_ids=[file.id]).json()["attachments"]

    assert employee_client.get(attachment["url"]).status_code == 200


@pytest.mark.parametrize(("title", "expected_revision"), [("Ladders", 2), ("Working at height", 1)])
def test_revision_increases_only_on_a_change(admin_client, post, title, expected_revision):
    edited_post = admin_client.patch(f"/posts/{post.id}", {"title": title}).json()

    assert (edited_post["title"], edited_post["revision"]) == (title, expected_revision)


def test_removed_attachment_cannot_be_downloaded(admin, admin_client, employee_client, post):
    file = PdfFileFactory(uploader=admin)
    replace_attachments(post, [file])

    admin_client.patch(f"/posts/{post.id}", {"attachment_ids": []})

    assert employee_client.get(f"/media/{file.id}").status_code == 404


def test_another_admin_can_keep_existing_attachments(company, admin, post):
    other_admin = AdminFactory(company=company)
    files = [PdfFileFactory(uploader=admin), PdfFileFactory(uploader=other_admin)]
    replace_attachments(post, files[:1])
    file_ids = [str(file.id) for file in files]

    response = build_client(other_admin).patch(f"/posts/{post.id}", {"attachment_ids": file_ids})

    assert response.json()["attachment_ids"] == file_ids


@pytest.mark.parametrize("change", [{"title": "New"}, {"body": "New"}, {"attachment_ids": []}])
def test_acknowledged_post_is_locked(admin, admin_client, post, change):
    replace_attachments(post, [PdfFileFactory(uploader=admin)])
    AcknowledgementFactory(post=post)

    response = admin_client.patch(f"/posts/{post.id}", change)

    assert get_error(response) == (409, "post_locked", None)


def test_deleted_post_is_archived(admin_client, employee_client, post):
    admin_client.delete(f"/posts/{post.id}")

    assert list_post_ids(employee_client) == []
    assert list_post_ids(admin_client, active=False) == [str(post.id)]


def test_locked_post_can_be_restored(admin, admin_client, employee_client):
    post = AcknowledgementFactory(post__author=admin, post__active=False).post

    admin_client.patch(f"/posts/{post.id}", {"active": True})

    assert list_post_ids(employee_client) == [str(post.id)]


def test_reminder_skips_those_who_acknowledged(admin_client, employee, other_employee, post):
    AcknowledgementFactory(post=post, user=employee)

    admin_client.post(f"/posts/{post.id}/remind")

    assert (employee.notifications.count(), other_employee.notifications.count()) == (0, 1)


@time_machine.travel("2026-12-07T09:00Z")
def test_repeated_reminder_is_sent_once(admin_client, employee, post):
    responses = [admin_client.post(f"/posts/{post.id}/remind") for _ in range(2)]

    assert [response.json()["reminded_count"] for response in responses] == [1, 0]


def test_archived_post_sends_no_reminder(admin, admin_client):
    post = PostFactory(author=admin, active=False)

    assert get_error(admin_client.post(f"/posts/{post.id}/remind")) == (409, "post_archived", None)


@pytest.mark.parametrize("post_count", [1, 10])
def test_feed_runs_four_queries(admin, employee_client, django_assert_num_queries, post_count):
    for post in PostFactory.create_batch(post_count, author=admin):
        replace_attachments(post, [PdfFileFactory(uploader=admin)])
        AcknowledgementFactory(post=post)

    with django_assert_num_queries(4):
        assert len(list_post_ids(employee_client)) == post_count
