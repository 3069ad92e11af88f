from dataclasses import dataclass
from http import HTTPStatus

from klimis.errors import ApiError, ConflictError, InvalidInputError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"


class AccountDeactivatedError(UnauthenticatedError):
    code = "account_deactivated"


class BusinessDeletedError(UnauthenticatedError):
    code = "business_deleted"


class NoBusinessError(UnauthenticatedError):
    code = "no_business"


class AccountChangedError(ConflictError):
    """A concurrent request created the account or changed its password."""

    code = "account_changed"


class EmailTakenError(ConflictError):
    code = "email_taken"
    input_field = "email"


class AlreadyRegisteredError(EmailTakenError):
    code = "already_registered"


class EmailInUseError(EmailTakenError):
    code = "email_in_use"


class EmailVerifiedError(ConflictError):
    code = "email_verified"


@dataclass
class BusinessUnconfirmedError(ConflictError):
    code = "business_unconfirmed"

    unverified_business_name: str


@dataclass
class BusinessNameRequiredError(InvalidInputError):
    code = "business_name_required"
    input_field = "businessName"

    business_name: str


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"
    input_field = "password"


class WrongCurrentPasswordError(InvalidInputError):
    code = "wrong_current_password"
    input_field = "currentPassword"


@dataclass
class WrongAccountPasswordError(InvalidInputError):
    code = "wrong_account_password"
    input_field = "password"

    # Set if the account may be a stranger's, from which the invitee can claim the address.
    unverified_business_name: str | None


class InvalidVerificationCodeError(InvalidInputError):
    code = "invalid_verification_code"
    input_field = "verificationCode"


class InvalidInvitationCodeError(InvalidInputError):
    code = "invalid_invitation_code"
    input_field = "invitationCode"


class InvalidResetCodeError(InvalidInputError):
    code = "invalid_reset_code"
    input_field = "resetCode"


@dataclass
class StaffEmailTakenError(ConflictError):
    code = "staff_email_taken"
    input_field = "email"

    staff_name: str


@dataclass
class InvitationAcceptedError(ConflictError):
    code = "invitation_accepted"

    staff_name: str


@dataclass
class InviteeDeactivatedError(ConflictError):
    code = "invitee_deactivated"

    staff_name: str


@dataclass
class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    max_count: int
    retry_after_minutes: int


class TooManySignInsError(RateLimitError):
    code = "too_many_sign_ins"


class TooManyMailsError(RateLimitError):
    code = "too_many_mails"


class TooManyDailyMailsError(RateLimitError):
    code = "too_many_daily_mails"


class TooManyRegistrationsError(RateLimitError):
    code = "too_many_registrations"


class TooManyTakenAddressesError(RateLimitError):
    code = "too_many_taken_addresses"


class VerificationRequiredError(RateLimitError):
    code = "verification_required"


class PasswordQueueFullError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "password_queue_full"
