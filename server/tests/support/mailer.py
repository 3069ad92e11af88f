class RecordingMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_reachable = True

    def send_mail(self, mail):
        if not self.is_reachable:
            raise ConnectionRefusedError("RecordingMailer.is_reachable is False")
        self.sent_mails.append(mail)
