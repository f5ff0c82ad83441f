from shiftpin.companies.models import Company


def load_reports(company: Company) -> None:
    """Create the demo reports."""
