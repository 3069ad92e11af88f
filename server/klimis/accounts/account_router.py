"""The routes for a user's own address and account."""

from http import HTTPStatus

from fastapi import APIRouter

from klimis.accounts import account_deletion, email_claims, verification
from klimis.accounts.dependencies import Auth, AuthSessionId, PasswordAuth
from klimis.accounts.schemas import AccountDelete, AccountRead, EmailClaim, EmailUpdate, EmailVerify

router = APIRouter()


@router.get("/account")
def get_account(auth: Auth, auth_session_id: AuthSessionId) -> AccountRead:
    return verification.get_account(auth, auth_session_id=auth_session_id)


@router.post("/send-verification", status_code=HTTPStatus.NO_CONTENT)
def resend_verification_code(auth: Auth, auth_session_id: AuthSessionId) -> None:
    verification.resend_verification_code(auth, auth_session_id=auth_session_id)


@router.post("/verify-email", status_code=HTTPStatus.NO_CONTENT)
def verify_email(body: EmailVerify, auth: Auth, auth_session_id: AuthSessionId) -> None:
    verification.verify_email(auth, auth_session_id=auth_session_id, code=body.verification_code)


@router.post("/change-email", status_code=HTTPStatus.NO_CONTENT)
def change_email(body: EmailUpdate, auth_session_id: AuthSessionId, auth: PasswordAuth) -> None:
    """Replaces an unverified address, and mails a verification code to the new one."""
    verification.change_email(auth, auth_session_id=auth_session_id, values=body)


@router.post("/claim-email", status_code=HTTPStatus.NO_CONTENT)
def claim_email(body: EmailClaim, auth: PasswordAuth) -> None:
    """Moves `email` from an unverified account to a new one. A verified account is unchanged."""
    email_claims.claim_email(auth, values=body)


@router.post("/delete-account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(body: AccountDelete, auth_session_id: AuthSessionId, auth: PasswordAuth) -> None:
    account_deletion.delete_own_account(auth, auth_session_id=auth_session_id, values=body)
