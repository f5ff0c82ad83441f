import factory

from shiftpin.companies.tests.factories import CompanyFactory
from shiftpin.sites.models import Form, FormVersion, Job, JobTask, Site


def build_form_field(**overrides):
    defaults = {"key": "answer", "label": "Question", "type": "text", "required": True}
    return {**defaults, "choices": [], **overrides}


class SiteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Site

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Site {index}")
    lat = 60
    lng = 10
    radius_m = 100


class JobFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Job

    site = factory.SubFactory(SiteFactory)
    company = factory.SelfAttribute("site.company")
    name = factory.Sequence(lambda index: f"Job {index}")


class JobTaskFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = JobTask

    job = factory.SubFactory(JobFactory)
    company = factory.SelfAttribute("job.company")
    name = factory.Sequence(lambda index: f"Task {index}")


class FormFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Form

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Form {index}")


class FormVersionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FormVersion
        skip_postgeneration_save = True

    form = factory.SubFactory(FormFactory)
    company = factory.SelfAttribute("form.company")
    number = factory.LazyAttribute(lambda version: version.form.versions.count() + 1)
    fields = factory.LazyFunction(lambda: [build_form_field()])

    @factory.post_generation
    def make_current(self, create, extracted):
        self.form.current_version = self
        self.form.save()
