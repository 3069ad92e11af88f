from functools import partial

from sqlalchemy.orm import Session, sessionmaker

from klimis.accounts.mail_queue import deliver_next_mail
from klimis.background import Job
from klimis.mail import Mailer
from klimis.settings import Settings


def list_jobs(
    session_factory: sessionmaker[Session], settings: Settings, mailer: Mailer
) -> list[Job]:
    if not settings.background_jobs_enabled:
        return []
    return [
        Job(partial(deliver_next_mail, session_factory, settings, mailer), poll_interval_seconds=1),
    ]
