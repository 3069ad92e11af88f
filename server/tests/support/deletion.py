import re

from tests.support.auth import delete_account


def delete_business(shop):
    delete_account(shop.admin, businessName=shop.business.name).raise_for_status()


def read_cancellation_url(mailer, recipient):
    [mail] = [mail for mail in mailer.sent_mails if mail.recipient == recipient]
    return re.search(r"^http\S+$", mail.body, re.MULTILINE).group()
