from shiftpin.companies.models import Company


def load_tasks(company: Company) -> None:
    """Create the demo tasks."""
