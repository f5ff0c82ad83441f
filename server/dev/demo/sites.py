from shiftpin.companies.models import Company


def load_sites(company: Company) -> None:
    """Create the demo sites."""
