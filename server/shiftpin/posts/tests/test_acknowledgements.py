from uuid import uuid4

import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.media.tests.signatures import SignatureFactory
from shiftpin.posts.tests.api import acknowledge_post, list_sign_offs
from shiftpin.posts.tests.factories import AcknowledgementFactory, PostFactory
from shiftpin.scheduling.tests.factories import ShiftFactory


def test_sign_off_sheet_shows_who_signed_and_when(
    admin_client, employee, employee_client, other_employee, post
):
    signature = SignatureFactory(uploader=employee)

    acknowledge_post(employee_client, post, signature_id=signature.id)

    rows = list_sign_offs(admin_client, post)
    assert [(row["user_name"], row["at"], row["signature_id"]) for row in rows] == [
        ("Dan Okafor", "2026-12-07T09:05:00Z", str(signature.id)),
        ("Priya Shah", None, None),
    ]


def test_required_signature_cannot_be_omitted(admin, employee_client):
    post = PostFactory(author=admin, requires_signature=True)

    assert get_error(acknowledge_post(employee_client, post)) == (400, "required", "signature_id")


def test_replayed_acknowledgement_is_stored_once(employee_client, post):
    record_id = uuid4()

    statuses = [acknowledge_post(employee_client, post, id=record_id).status_code for _ in range(2)]

    assert (statuses, post.acknowledgements.count()) == ([201, 200], 1)


def test_second_acknowledgement_returns_the_first(employee_client, post):
    first_record = acknowledge_post(employee_client, post).json()

    response = acknowledge_post(employee_client, post, at="2026-12-07T10:00:00Z")

    assert (response.status_code, response.json()) == (200, first_record)


def test_employee_outside_the_audience_cannot_acknowledge(employee_client, site_post):
    response = acknowledge_post(employee_client, site_post)

    assert get_error(response) == (400, "does_not_exist", "post_id")


def test_queued_acknowledgement_survives_archiving(admin, employee_client):
    post = PostFactory(author=admin, active=False)

    assert acknowledge_post(employee_client, post).status_code == 201


def test_queued_acknowledgement_survives_a_cancelled_shift(employee, employee_client, site_post):
    ShiftFactory(user=employee, site=site_post.site, start="2026-12-07T09:00Z", status="cancelled")

    assert acknowledge_post(employee_client, site_post).status_code == 201


def test_queued_acknowledgement_keeps_the_revision_that_was_read(
    admin_client, employee_client, post
):
    admin_client.patch(f"/posts/{post.id}", {"body": "Reworded"})

    acknowledge_post(employee_client, post, post_revision=1)

    assert list_sign_offs(admin_client, post)[0]["post_revision"] == 1


def test_future_revision_is_refused(employee_client, post):
    response = acknowledge_post(employee_client, post, post_revision=2)

    assert get_error(response) == (400, "invalid", "post_revision")


def test_collected_signature_names_its_collector(admin, admin_client, employee, post):
    signature = SignatureFactory(uploader=admin)

    acknowledge_post(admin_client, post, user_id=employee.id, signature_id=signature.id)

    [row] = list_sign_offs(admin_client, post)
    assert (row["user_name"], row["collected_by_name"]) == ("Dan Okafor", "Sam Carter")


def test_collected_signature_is_shared_only_with_the_signer(
    admin, admin_client, employee, employee_client, other_employee_client, post
):
    signature = SignatureFactory(uploader=admin)

    acknowledge_post(admin_client, post, user_id=employee.id, signature_id=signature.id)

    assert employee_client.get(f"/media/{signature.id}").status_code == 200
    assert other_employee_client.get(f"/media/{signature.id}").status_code == 404


def test_admin_cannot_acknowledge_for_someone_without_a_signature(admin_client, employee, post):
    response = acknowledge_post(admin_client, post, user_id=employee.id)

    assert get_error(response) == (400, "required", "signature_id")


def test_employee_cannot_sign_for_someone_else(employee, employee_client, other_employee, post):
    signature = SignatureFactory(uploader=employee)

    response = acknowledge_post(
        employee_client, post, user_id=other_employee.id, signature_id=signature.id
    )

    assert response.status_code == 403


def test_employee_lists_only_own_acknowledgements(employee, employee_client, post):
    AcknowledgementFactory(post=post, user=employee)
    AcknowledgementFactory(post=post)

    rows = employee_client.get("/acknowledgements", {"post_id": post.id}).json()["results"]

    assert [row["user_name"] for row in rows] == ["Dan Okafor"]


@pytest.mark.parametrize("signer_count", [1, 10])
def test_sign_off_sheet_runs_six_queries(
    admin, admin_client, post, django_assert_num_queries, signer_count
):
    AcknowledgementFactory.create_batch(signer_count, post=post, submitted_by=admin)

    with django_assert_num_queries(6):
        assert len(list_sign_offs(admin_client, post)) == signer_count
