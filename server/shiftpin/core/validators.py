from datetime import date

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from shiftpin.core.time import MAX_YEAR, MIN_YEAR


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(
            _("The year must be between %(min_year)d and %(max_year)d."),
            code="year_out_of_range",
            params={"min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
