from http import HTTPStatus

from fastapi import APIRouter, Response

from klimis.accounts import invitations, password_changes, registration, sessions
from klimis.accounts.account_router import router as account_router
from klimis.accounts.dependencies import Auth, AuthSessionId, PasswordAuth
from klimis.accounts.quotas import list_invitation_limits
from klimis.accounts.rate_limits import reserve_capacity
from klimis.accounts.schemas import (
    InvitationAccept,
    InvitationCreate,
    MembershipRead,
    PasswordResetConfirm,
    PasswordResetCreate,
    PasswordUpdate,
    RegistrationCreate,
    SessionCreate,
    SessionRead,
    SessionSwitch,
)
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page
from klimis.roles import ADMIN_ONLY
from klimis.staff.schemas import StaffRead, serialize_staff

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(account_router)


@router.post("/register", status_code=HTTPStatus.CREATED)
def register_business(body: RegistrationCreate, auth: PasswordAuth) -> SessionRead:
    return registration.register_business(auth, values=body)


@router.post("/login")
def sign_in(body: SessionCreate, auth: PasswordAuth) -> SessionRead:
    return sessions.sign_in(auth, values=body)


@router.post("/refresh")
def refresh_session(auth: Auth, auth_session_id: AuthSessionId) -> SessionRead:
    return sessions.refresh_session(auth, auth_session_id=auth_session_id)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(auth: Auth, auth_session_id: AuthSessionId) -> None:
    sessions.sign_out(auth, auth_session_id=auth_session_id)


@router.get("/memberships")
def list_memberships(auth: Auth, auth_session_id: AuthSessionId) -> Page[MembershipRead]:
    return Page(items=sessions.list_memberships(auth, auth_session_id=auth_session_id))


@router.post("/switch")
def switch_business(body: SessionSwitch, auth: Auth, auth_session_id: AuthSessionId) -> SessionRead:
    return sessions.switch_business(auth, auth_session_id=auth_session_id, staff_id=body.staff_id)


@router.post(
    "/invite", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(StaffRead)
)
def invite_staff(
    body: InvitationCreate, response: Response, auth: Auth, database: Database
) -> StaffRead:
    """The mail is sent after the response. `invitationStatus` then becomes `sent` or `failed`."""
    # Authorized first, so that only an Admin reaches the mail limits.
    database.authorize_caller(ADMIN_ONLY)
    user, inviter = sessions.get_token_holder(auth, database.auth_session_id)
    limits = list_invitation_limits(user, inviter, recipient=body.email)
    with reserve_capacity(auth, limits), database.begin_write(ADMIN_ONLY) as context:
        staff, is_created = invitations.create_invitation(context, auth=auth, values=body)
        response.status_code = get_creation_status(is_created)
        return serialize_staff(staff, context.caller.role)


@router.post("/accept")
def accept_invitation(body: InvitationAccept, auth: PasswordAuth) -> SessionRead:
    return invitations.accept_invitation(auth, values=body)


@router.post("/forgot-password", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(body: PasswordResetCreate, auth: Auth) -> None:
    """The response is the same whether or not `email` has an account."""
    password_changes.create_password_reset(auth, email=body.email)


@router.post("/reset-password")
def reset_password(body: PasswordResetConfirm, auth: PasswordAuth) -> SessionRead:
    return password_changes.reset_password(auth, values=body)


@router.post("/change-password")
def change_password(
    body: PasswordUpdate, auth_session_id: AuthSessionId, auth: PasswordAuth
) -> SessionRead:
    return password_changes.change_password(auth, auth_session_id=auth_session_id, values=body)
