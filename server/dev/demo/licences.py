from shiftpin.companies.models import Company


def load_licences(company: Company) -> None:
    """Create the demo licences."""
