import uuid
from types import SimpleNamespace

import pytest
from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import User


class TeamSerializer(serializers.Serializer):
    lead_id = CompanyRelatedField(queryset=User.objects.all(), required=False)
    member_ids = CompanyRelatedField(
        queryset=User.objects.all(), many=True, max_length=3, required=False
    )


def validate_team(caller, **data):
    serializer = TeamSerializer(data=data, context={"request": SimpleNamespace(user=caller)})
    serializer.is_valid()
    return serializer


def test_id_from_another_company_looks_like_an_unknown_id(admin, other_company_admin):
    errors = validate_team(admin, lead_id=other_company_admin.id).errors

    assert errors["lead_id"][0].code == "does_not_exist"
    assert errors == validate_team(admin, lead_id=uuid.uuid4()).errors


def test_list_with_an_id_from_another_company_is_refused(admin, other_company_admin):
    errors = validate_team(admin, member_ids=[admin.id, other_company_admin.id]).errors

    assert errors["member_ids"][0].code == "does_not_exist"


def test_list_keeps_its_order_without_duplicates(admin, employee):
    serializer = validate_team(admin, member_ids=[employee.id, admin.id, employee.id])

    assert serializer.validated_data["member_ids"] == [employee, admin]


def test_list_over_max_length_is_refused(admin):
    errors = validate_team(admin, member_ids=[admin.id] * 4).errors

    assert errors["member_ids"][0].code == "max_length"


@pytest.mark.parametrize("value", ["text", 1.5, [], {}])
def test_malformed_id_is_refused(admin, value):
    assert validate_team(admin, lead_id=value).errors["lead_id"][0].code == "invalid"
