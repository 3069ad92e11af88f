import re
from uuid import uuid4

from klimis.accounts.codes import CODE_ALPHABET, CODE_LENGTH
from tests.support.shop import PASSWORD

# Has vowels, which no generated code has.
WRONG_CODE = "AAAAEEEE"
WRONG_PASSWORD = "not-the-password"
NEW_PASSWORD = "pomade-dan-handuk"


def generate_email():
    return f"{uuid4().hex}@example.com"


def read_last_code(mailer):
    """Return the code that stands alone on a line of the last mail."""
    pattern = f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$"
    [code] = re.findall(pattern, mailer.sent_mails[-1].body, re.MULTILINE)
    return code


def read_last_long_code(mailer):
    return mailer.sent_mails[-1].body.splitlines()[-1]


def build_auth_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['accessToken']}"}


def register_business(client, email, /, **fields):
    defaults = {
        "email": email,
        "password": PASSWORD,
        "name": "Raka",
        "businessName": "Pangkas Baru",
        "branchName": "Tebet",
    }
    return client.post("/auth/register", json=defaults | fields)


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def invite_staff(shop, email, *, headers=None, **fields):
    defaults = {"email": email, "name": "Wulan", "role": "cashier", "branchIds": [shop.branch.id]}
    return shop.admin.post("/auth/invite", json=defaults | fields, headers=headers)


def accept_invitation(client, email, code, password=PASSWORD):
    body = {"email": email, "invitationCode": code, "password": password}
    return client.post("/auth/accept", json=body)


def request_password_reset(client, email, *, headers=None):
    return client.post("/auth/forgot-password", json={"email": email}, headers=headers)


def reset_password(client, email, code, **fields):
    body = {"email": email, "resetCode": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body | fields)


def change_password(member, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return member.post("/auth/change-password", json=body)


def get_account(member):
    return member.get("/auth/account").json()


def delete_account(member, **fields):
    return member.post("/auth/delete-account", json={"password": PASSWORD} | fields)
