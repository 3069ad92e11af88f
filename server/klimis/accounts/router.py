from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from klimis.accounts import invitations, password_changes, registration, sessions
from klimis.accounts.context import AuthContext
from klimis.accounts.rate_limits import reserve_mail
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
from klimis.http.dependencies import (
    AppSettings,
    Database,
    RequestLanguage,
    UnrestrictedSessionFactory,
)
from klimis.pagination import Page
from klimis.roles import ADMIN_ONLY
from klimis.staff.schemas import StaffRead, serialize_staff

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_auth_context(
    request: Request,
    session_factory: UnrestrictedSessionFactory,
    settings: AppSettings,
    language: RequestLanguage,
) -> AuthContext:
    return AuthContext(
        session_factory=session_factory,
        settings=settings,
        language=language,
        client_address=request.client.host if request.client else "",
    )


async def get_auth_session_id(database: Database) -> UUID:
    return database.auth_session_id


Auth = Annotated[AuthContext, Depends(get_auth_context)]
AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


@router.post("/register", status_code=HTTPStatus.CREATED)
def register_business(body: RegistrationCreate, auth: Auth) -> SessionRead:
    return registration.register_business(auth, values=body)


@router.post("/login")
def sign_in(body: SessionCreate, auth: Auth) -> SessionRead:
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


@router.post("/invite", status_code=HTTPStatus.CREATED)
def invite_staff(body: InvitationCreate, auth: Auth, database: Database) -> StaffRead:
    """The mail is sent after the response. `invitationStatus` then becomes `sent` or `failed`."""
    # Authorized first, so that only an Admin reaches the recipient's mail limit.
    database.authorize_caller(ADMIN_ONLY)
    with reserve_mail(auth, recipient=body.email), database.begin_write(ADMIN_ONLY) as context:
        staff = invitations.create_invitation(context, auth=auth, values=body)
        return serialize_staff(staff, context.caller.role)


@router.post("/accept")
def accept_invitation(body: InvitationAccept, auth: Auth) -> SessionRead:
    return invitations.accept_invitation(auth, values=body)


@router.post("/forgot-password", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(body: PasswordResetCreate, auth: Auth) -> None:
    """The response is the same whether or not `email` has an account."""
    password_changes.create_password_reset(auth, email=body.email)


@router.post("/reset-password")
def reset_password(body: PasswordResetConfirm, auth: Auth) -> SessionRead:
    return password_changes.reset_password(auth, values=body)


@router.post("/change-password")
def change_password(
    body: PasswordUpdate, auth: Auth, auth_session_id: AuthSessionId
) -> SessionRead:
    return password_changes.change_password(auth, auth_session_id=auth_session_id, values=body)
