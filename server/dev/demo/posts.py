from shiftpin.companies.models import Company


def load_posts(company: Company) -> None:
    """Create the demo posts."""
