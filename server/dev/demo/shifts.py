from shiftpin.companies.models import Company


def load_shifts(company: Company) -> None:
    """Create the demo shifts."""


def refresh_shifts(company: Company) -> None:
    """Give the demo employee a shift to clock into now."""
