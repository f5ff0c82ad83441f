from datetime import timedelta

from dev.demo.people import get_person
from shiftpin.companies.models import Company
from shiftpin.core.time import get_local_today
from shiftpin.employees.models import Licence

# Holder, title, number, and days until expiry.
DEMO_LICENCES = (
    ("Dan Okafor", "CSCS skilled worker card", "04417392", 540),
    ("Dan Okafor", "Working at height", "WAH-20981", 21),
    ("Priya Shah", "First aid at work", "FAW-77310", 310),
    ("Priya Shah", "CSCS supervisor card", "05120884", 820),
    ("Tom Berg", "Security guard licence", "1013 4402 9917 5521", 6),
    ("Mia Lopez", "Infection control, level 2", "IC2-5540", 150),
    ("Ben Walsh", "Forklift operator", "FLT-30266", -12),
    ("Hassan Ali", "Scaffolder card", "SC-118204", 400),
    ("Elena Petrova", "Approved electrician", "E-6620417", 700),
    ("Marcus Reid", "Gas engineer registration", "583190", 95),
    ("Sam Carter", "Site manager safety training", "SM-90412", 1100),
)


def load_licences(company: Company) -> None:
    today = get_local_today(company.zone_info)
    Licence.objects.bulk_create(
        Licence(
            company=company,
            user=get_person(company, holder_name),
            title=title,
            number=number,
            expires_on=today + timedelta(days=remaining_days),
        )
        for holder_name, title, number, remaining_days in DEMO_LICENCES
    )
