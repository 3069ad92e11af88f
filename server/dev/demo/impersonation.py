from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

import time_machine
from sqlalchemy import text
from sqlalchemy.orm import Session

from klimis.database.context import RequestContext, enter_staff_context
from klimis.staff.models import Staff


@contextmanager
def impersonate_staff(
    session: Session, staff: Staff, instant: datetime
) -> Iterator[RequestContext]:
    """Run the block under the row-level security of `staff`, with the clock set to `instant`."""
    with time_machine.travel(instant.timestamp()):
        yield enter_staff_context(session, business_id=staff.business_id, staff_id=staff.id)
        session.flush()
    session.execute(text("RESET ROLE"))
