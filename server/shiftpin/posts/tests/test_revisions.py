import pytest

from shiftpin.media.tests.factories import PdfFileFactory
from shiftpin.posts.posts import replace_attachments
from shiftpin.posts.tests.api import acknowledge_post
from shiftpin.posts.tests.factories import PostFactory


@pytest.fixture
def attachment(admin):
    return PdfFileFactory(uploader=admin)


@pytest.fixture
def edited_post(admin, admin_client, attachment):
    post = PostFactory(author=admin, body="First wording")
    replace_attachments(post, [attachment])
    admin_client.patch(f"/posts/{post.id}", {"body": "Second wording", "attachment_ids": []})
    admin_client.patch(f"/posts/{post.id}", {"body": "Third wording"})
    return post


def list_revisions(client, post):
    return client.get(f"/posts/{post.id}").json()["acknowledged_revisions"]


def test_admin_sees_only_the_text_that_was_acknowledged(admin_client, employee_client, edited_post):
    acknowledge_post(employee_client, edited_post, post_revision=2)

    [revision] = list_revisions(admin_client, edited_post)

    assert (revision["number"], revision["body"]) == (2, "Second wording")


def test_signer_sees_the_text_that_they_acknowledged(employee_client, edited_post):
    acknowledge_post(employee_client, edited_post, post_revision=1)

    [revision] = list_revisions(employee_client, edited_post)

    assert revision["body"] == "First wording"


def test_other_employee_sees_no_earlier_text(employee_client, other_employee_client, edited_post):
    acknowledge_post(employee_client, edited_post, post_revision=1)

    assert list_revisions(other_employee_client, edited_post) == []


def test_admin_can_download_a_removed_attachment(admin_client, employee_client, edited_post):
    acknowledge_post(employee_client, edited_post, post_revision=1)

    [revision] = list_revisions(admin_client, edited_post)

    assert admin_client.get(revision["attachments"][0]["url"]).status_code == 200


def test_removed_attachment_stays_shared_while_another_post_has_it(
    admin, admin_client, employee_client, post, attachment
):
    replace_attachments(post, [attachment])
    replace_attachments(PostFactory(author=admin), [attachment])

    admin_client.patch(f"/posts/{post.id}", {"attachment_ids": []})

    assert employee_client.get(f"/media/{attachment.id}").status_code == 200
