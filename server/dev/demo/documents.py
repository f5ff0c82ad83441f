from shiftpin.companies.models import Company


def load_documents(company: Company) -> None:
    """Create the demo documents."""
