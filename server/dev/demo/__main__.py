"""Loads whatever the database at DATABASE_URL lacks of the demo shop."""

from contextlib import suppress

import klimis.metadata  # noqa: F401
from dev.databases import get_dev_database_url
from dev.demo.load import load_demo_history, set_up_demo_shop

# After Ctrl-C, the next run continues with the first missing day.
with suppress(KeyboardInterrupt):
    set_up_demo_shop(get_dev_database_url())
    load_demo_history(get_dev_database_url())
