from shiftpin.sites.models import Form, FormField


def save_form_fields(*, form: Form, fields: list[FormField]) -> None:
    """Add a version and make it current, unless `fields` equals the current version's."""
    if fields == form.current_fields:
        return
    form.current_version = form.versions.create(
        company_id=form.company_id, number=form.versions.count() + 1, fields=fields
    )
    form.save(update_fields=["current_version"])
