from shiftpin.companies.models import Company


def load_incidents(company: Company) -> None:
    """Create the demo incidents."""
