from functools import partial

from sqlalchemy.orm import Session, sessionmaker

from klimis.accounts.email_codes import delete_expired_codes
from klimis.accounts.erasure import erase_next_batch
from klimis.accounts.mail_queue import deliver_next_mail
from klimis.accounts.rate_limits import delete_expired_events
from klimis.background import Job
from klimis.mail import Mailer
from klimis.pictures.cleanup import delete_unused_pictures
from klimis.settings import Settings


def delete_expired_rows(session_factory: sessionmaker[Session]) -> bool:
    with session_factory.begin() as session:
        delete_expired_codes(session)
        delete_expired_events(session)
    return False


def list_jobs(
    session_factory: sessionmaker[Session], settings: Settings, mailer: Mailer
) -> list[Job]:
    if not settings.background_jobs_enabled:
        return []
    return [
        Job(partial(deliver_next_mail, session_factory, settings, mailer), poll_interval_seconds=1),
        Job(partial(erase_next_batch, session_factory), poll_interval_seconds=60),
        Job(partial(delete_expired_rows, session_factory), poll_interval_seconds=60),
        Job(partial(delete_unused_pictures, session_factory), poll_interval_seconds=3_600),
    ]
