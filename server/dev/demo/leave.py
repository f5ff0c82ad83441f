from shiftpin.companies.models import Company


def load_leave(company: Company) -> None:
    """Create the demo leave."""
