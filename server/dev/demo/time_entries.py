from shiftpin.companies.models import Company


def load_time_entries(company: Company) -> None:
    """Create the demo time entries."""
