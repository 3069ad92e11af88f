"""Runs a database transaction as the anonymous visitor of one published branch."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session, sessionmaker

from klimis.branches.models import Branch
from klimis.branches.schemas import SLUG_PATTERN
from klimis.clock import get_current_time
from klimis.database.context import NO_STAFF_ID, Caller, RequestContext
from klimis.pages.errors import PageNotFoundError
from klimis.roles import Role

# A page can read only the tables and columns that a migration has granted to this role.
VISITOR_ROLE = "klimis_visitor"

VISITOR_QUERY = text(f"""
    SELECT
        business_id, id,
        set_config('role', '{VISITOR_ROLE}', true),
        set_config('klimis.business_id', business_id::text, true),
        set_config('klimis.role', 'visitor', true),
        set_config('klimis.branch_ids', ARRAY[id]::text, true),
        set_config('klimis.visitor_token', :token, true),
        set_config('klimis.request_time', :request_time, true)
    FROM branches
    WHERE (business_id, id) = (SELECT business_id, branch_id FROM branch_slugs WHERE slug = :slug)
        AND public_slug IS NOT NULL
        AND NOT archived
        AND NOT EXISTS (SELECT FROM business_deletions WHERE business_id = branches.business_id)
""")


@dataclass(frozen=True)
class VisitorContext(RequestContext):
    branch: Branch


def enter_visitor_context(session: Session, slug: str, token: UUID | None) -> VisitorContext:
    """`token` opens the one ticket or booking that has it."""
    if not re.fullmatch(SLUG_PATTERN, slug.lower()):
        raise PageNotFoundError
    parameters = {
        "slug": slug.lower(),
        "token": str(token or ""),
        "request_time": get_current_time().isoformat(),
    }
    row = session.execute(VISITOR_QUERY, parameters).one_or_none()
    if row is None:
        raise PageNotFoundError
    # The policies know the visitor. To the services, it has the role with the fewest rights.
    caller = Caller(row.business_id, NO_STAFF_ID, name="", role=Role.BARBER, branch_ids=[row.id])
    return VisitorContext(session, caller, session.get_one(Branch, (row.business_id, row.id)))


@contextmanager
def begin_visit(
    session_factory: sessionmaker[Session], slug: str, token: UUID | None = None
) -> Iterator[VisitorContext]:
    with session_factory.begin() as session:
        yield enter_visitor_context(session, slug, token)
