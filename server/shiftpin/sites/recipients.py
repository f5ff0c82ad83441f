from shiftpin.companies.models import Role, User
from shiftpin.sites.models import Site


def get_site_admins(site: Site) -> list[User]:
    """Return the site's managers who are active admins or, with none, every active admin."""
    admins = User.objects.filter(company_id=site.company_id, role=Role.ADMIN, active=True)
    return list(admins.filter(managed_sites=site)) or list(admins)
