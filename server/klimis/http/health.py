from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from klimis.http.dependencies import UnrestrictedSessionFactory

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
@router.head("/health", status_code=HTTPStatus.NO_CONTENT, name="probe_health")
def check_health(session_factory: UnrestrictedSessionFactory) -> None:
    """Respond with 204 when the database is reachable."""
    with session_factory() as session:
        session.execute(select(1))
