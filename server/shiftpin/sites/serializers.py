from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import Role, User
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.sites.form_versions import save_form_fields
from shiftpin.sites.models import Form, FormField, FormFieldType, Job, JobTask, Site

MAX_FORM_FIELD_COUNT = 50
MIN_CHOICE_COUNT = 2
MAX_CHOICE_COUNT = 50


class SiteSerializer(BaseModelSerializer[Site]):
    form_id = CompanyRelatedField(
        source="form", queryset=Form.objects.filter(active=True), required=False, allow_null=True
    )
    manager_ids = CompanyRelatedField(
        source="managers",
        queryset=User.objects.filter(role=Role.ADMIN, active=True),
        many=True,
        required=False,
    )

    class Meta:
        model = Site
        fields = ("id", "name", "lat", "lng", "radius_m", "form_id", "manager_ids", "active")


class JobSerializer(BaseModelSerializer[Job]):
    site_id = CompanyRelatedField(source="site", queryset=Site.objects.all())
    site_name = serializers.CharField(source="site.name", read_only=True)

    class Meta:
        model = Job
        fields = ("id", "site_id", "site_name", "name", "active")

    def validate_site_id(self, site: Site) -> Site:
        # Shifts and time entries store the site beside the job.
        if isinstance(self.instance, Job) and self.instance.site_id != site.id:
            raise serializers.ValidationError(_("A job can't be moved to another site."))
        return site


class JobTaskSerializer(BaseModelSerializer[JobTask]):
    job_id = CompanyRelatedField(source="job", queryset=Job.objects.all())

    class Meta:
        model = JobTask
        fields = ("id", "job_id", "name", "active")

    def validate_job_id(self, job: Job) -> Job:
        if isinstance(self.instance, JobTask) and self.instance.job_id != job.id:
            raise serializers.ValidationError(_("A task can't be moved to another job."))
        return job


class FormFieldSerializer(serializers.Serializer[FormField]):
    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # As class attributes, `label` and `required` would shadow those of the base class.
        return {
            "key": serializers.SlugField(max_length=64),
            "label": serializers.CharField(max_length=200),
            "type": serializers.ChoiceField(FormFieldType.choices),
            "required": serializers.BooleanField(default=False),
            "choices": serializers.ListField(
                child=serializers.CharField(max_length=200),
                max_length=MAX_CHOICE_COUNT,
                default=list,
            ),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["type"] != FormFieldType.CHOICE:
            return {**attrs, "choices": []}
        choices = list(dict.fromkeys(attrs["choices"]))
        if len(choices) < MIN_CHOICE_COUNT:
            raise serializers.ValidationError({"choices": _("Add at least two different options.")})
        return {**attrs, "choices": choices}


class FormFieldListField(serializers.ListField):
    child = FormFieldSerializer()

    def run_child_validation(self, data: Any) -> list[FormField]:
        # As a child of a partial update, the serializer would let a field omit its type or label.
        serializer = FormFieldSerializer(data=data, many=True)
        serializer.is_valid(raise_exception=True)
        fields: list[FormField] = serializer.validated_data
        if len({field["key"] for field in fields}) < len(fields):
            raise serializers.ValidationError(_("Two questions have the same key."), code="unique")
        return fields


class FormSerializer(BaseModelSerializer[Form]):
    version_id = serializers.UUIDField(source="current_version_id", read_only=True)
    site_ids = CompanyRelatedField(
        source="sites", queryset=Site.objects.all(), many=True, required=False
    )

    class Meta:
        model = Form
        fields = ("id", "name", "active", "version_id", "site_ids")

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # As a class attribute, `fields` would shadow that of the base class.
        form_fields = FormFieldListField(
            source="current_fields", allow_empty=False, max_length=MAX_FORM_FIELD_COUNT
        )
        return {**super().get_fields(), "fields": form_fields}

    def create(self, validated_data: dict[str, Any]) -> Form:
        fields = validated_data.pop("current_fields")
        form = super().create(validated_data)
        save_form_fields(form=form, fields=fields)
        return form

    def update(self, instance: Form, validated_data: dict[str, Any]) -> Form:
        fields = validated_data.pop("current_fields", instance.current_fields)
        form = super().update(instance, validated_data)
        save_form_fields(form=form, fields=fields)
        return form

    def save(self, **kwargs: Any) -> Form:
        form = super().save(**kwargs)
        if not form.active:
            form.sites.clear()
        return form
