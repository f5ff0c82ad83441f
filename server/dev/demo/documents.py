from dev.demo.drawings import create_pdf, create_photo, draw_scaffold
from dev.demo.people import get_person
from shiftpin.companies.models import Company
from shiftpin.documents.models import SiteDocument
from shiftpin.media.models import MediaFile
from shiftpin.media.sharing import share_with_company
from shiftpin.sites.models import Site

EVACUATION_STEPS = (
    "1. When the alarm sounds, stop work and switch off your tools.",
    "2. Leave by the nearest stairs. Do not use a lift or hoist.",
    "3. Report to the fire marshal at the assembly point by the main gate.",
)

PARAGRAPHS_BY_SITE_AND_TITLE = {
    ("Harbour Tower", "Fire and evacuation plan"): EVACUATION_STEPS,
    ("Harbour Tower", "Site rules"): (
        "Wear a hard hat, boots and a high-visibility vest beyond the turnstile.",
        "Noisy work is allowed from 08:00 to 10:00 and from 14:00 to 16:00.",
        "Hot work needs a permit from the site office.",
    ),
    ("City Clinic", "Cleaning colour code"): (
        "Red: washrooms and toilets.",
        "Blue: wards, corridors and offices.",
        "Green: kitchens. Yellow: isolation rooms.",
    ),
    ("Riverside Depot", "Patrol route"): (
        "Start at the gatehouse and follow the fence clockwise.",
        "Check the seals on bays 1 to 6, the fuel store and the river gate.",
    ),
    ("Maple Court", "Fire and evacuation plan"): EVACUATION_STEPS,
}


def create_document(site: Site, *, title: str, file: MediaFile) -> None:
    SiteDocument.objects.create(company_id=site.company_id, site=site, title=title, file=file)
    share_with_company([file])


def load_documents(company: Company) -> None:
    admin = get_person(company, "Sam Carter")
    sites_by_name = {site.name: site for site in Site.objects.filter(company=company)}
    for (site_name, title), paragraphs in PARAGRAPHS_BY_SITE_AND_TITLE.items():
        pdf = create_pdf(admin, title=title, paragraphs=paragraphs)
        create_document(sites_by_name[site_name], title=title, file=pdf)
    photo = create_photo(admin, draw_scaffold)
    create_document(sites_by_name["Maple Court"], title="Scaffold layout, north side", file=photo)
