from dataclasses import dataclass

from dev.demo.people import get_person
from shiftpin.companies.models import Company
from shiftpin.sites.form_versions import save_form_fields
from shiftpin.sites.models import Form, FormField, Job, JobTask, Site


@dataclass(frozen=True, kw_only=True)
class DemoSite:
    name: str
    lat: float
    lng: float
    radius_m: int
    task_names_by_job: dict[str, tuple[str, ...]]


DEMO_SITES = (
    DemoSite(
        name="Harbour Tower",
        lat=51.5033,
        lng=-0.0195,
        radius_m=100,
        task_names_by_job={
            "Level 4 fit-out": ("Framing", "Drywall", "Painting", "Clean-up"),
            "Lobby refurbishment": ("Strip-out", "Tiling", "Joinery"),
        },
    ),
    DemoSite(
        name="City Clinic",
        lat=51.5188,
        lng=-0.0814,
        radius_m=75,
        task_names_by_job={
            "Ward cleaning": ("Floors", "Washrooms", "Waste collection"),
            "East wing repairs": ("Plastering", "Flooring"),
        },
    ),
    DemoSite(
        name="Riverside Depot",
        lat=51.4934,
        lng=0.0098,
        radius_m=250,
        task_names_by_job={
            "Night security": ("Gatehouse", "Patrol"),
            "Yard and deliveries": ("Loading", "Stock count"),
        },
    ),
    DemoSite(
        name="Maple Court",
        lat=51.5465,
        lng=-0.0556,
        radius_m=150,
        task_names_by_job={"Roof replacement": ("Scaffolding", "Roofing", "Guttering")},
    ),
)

CLINIC_FORM_FIELDS = [
    FormField(
        key="fit", label="Are you fit for work today?", type="yes_no", required=True, choices=[]
    ),
    FormField(
        key="area",
        label="Where are you working?",
        type="choice",
        required=True,
        choices=["Ward A", "Ward B", "East wing"],
    ),
    FormField(key="pass", label="Visitor pass number", type="number", required=False, choices=[]),
    FormField(key="ppe", label="Photo of your PPE", type="photo", required=False, choices=[]),
    FormField(key="notes", label="Anything to report?", type="text", required=False, choices=[]),
]


def create_site(company: Company, demo_site: DemoSite) -> Site:
    site = Site.objects.create(
        company=company,
        name=demo_site.name,
        lat=demo_site.lat,
        lng=demo_site.lng,
        radius_m=demo_site.radius_m,
    )
    for job_name, task_names in demo_site.task_names_by_job.items():
        job = Job.objects.create(company=company, site=site, name=job_name)
        JobTask.objects.bulk_create(
            JobTask(company=company, job=job, name=task_name) for task_name in task_names
        )
    return site


def load_sites(company: Company) -> None:
    sites_by_name = {demo_site.name: create_site(company, demo_site) for demo_site in DEMO_SITES}
    sites_by_name["Harbour Tower"].managers.add(get_person(company, "Sam Carter"))

    form = Form.objects.create(company=company, name="Clinic entry check")
    save_form_fields(form=form, fields=CLINIC_FORM_FIELDS)
    form.sites.add(sites_by_name["City Clinic"])
