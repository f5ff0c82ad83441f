import os

import django
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# Imported by name because the routing module loads models, which needs django.setup() first.
application = import_string("config.routing.application")
