from functools import cache
from importlib import resources


@cache
def get_country_code_by_timezone() -> dict[str, str]:
    """Return the ISO 3166 code of each geographic time zone, from the tz database's zone.tab."""
    table = resources.files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    rows = (line.split("\t") for line in table.splitlines() if not line.startswith("#"))
    return {name: country_code for country_code, _coordinates, name, *_comment in rows}
