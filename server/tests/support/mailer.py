from sqlalchemy import delete

from klimis.accounts.mail_queue import deliver_next_mail
from klimis.accounts.models import QueuedMail


class RecordingMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_reachable = True

    def send_mail(self, mail):
        if not self.is_reachable:
            raise ConnectionRefusedError("RecordingMailer.is_reachable is False")
        self.sent_mails.append(mail)


def clear_mail_queue(app):
    with app.state.session_factory.begin() as session:
        session.execute(delete(QueuedMail))


def deliver_due_mails(app, mailer):
    while deliver_next_mail(app.state.session_factory, app.state.settings, mailer):
        pass
