import re
from functools import cache
from typing import Annotated
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.branches.models import DEFAULT_ATTENDANCE_RADIUS_M, DEFAULT_TIME_ZONE
from klimis.branches.opening_hours import OpeningHours, OpeningPeriod
from klimis.limits import (
    MAX_ATTENDANCE_RADIUS_M,
    MAX_BRANCH_CODE_LENGTH,
    MAX_SLUG_LENGTH,
    MIN_ATTENDANCE_RADIUS_M,
)
from klimis.schemas import OMITTED, ApiModel, LongText, Name

SLUG_PATTERN = "[a-z0-9]+(-[a-z0-9]+)*"


def normalize_branch_code(text: str) -> str:
    code = text.strip().upper()
    if not re.fullmatch(f"[A-Z0-9]{{1,{MAX_BRANCH_CODE_LENGTH}}}", code):
        raise PydanticCustomError(
            "branch_code",
            "code must be 1 to {max_length} ASCII letters or digits",
            {"max_length": MAX_BRANCH_CODE_LENGTH},
        )
    return code


def normalize_slug(text: str) -> str:
    slug = "-".join(text.lower().replace("-", " ").split())
    if len(slug) > MAX_SLUG_LENGTH or not re.fullmatch(SLUG_PATTERN, slug):
        raise PydanticCustomError(
            "slug",
            "public_slug must be 1 to {max_length} ASCII letters, digits or hyphens",
            {"max_length": MAX_SLUG_LENGTH},
        )
    return slug


@cache
def list_time_zones() -> set[str]:
    """Return the IANA names, except those such as `CET` that PostgreSQL reads as a fixed offset."""
    return {name for name in available_timezones() if "/" in name} | {"UTC", "GMT"}


def reject_unknown_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise PydanticCustomError("time_zone", "time_zone must be an IANA time zone name")
    return time_zone


BranchCode = Annotated[str, AfterValidator(normalize_branch_code)]
Slug = Annotated[str, AfterValidator(normalize_slug)]
TimeZone = Annotated[str, AfterValidator(reject_unknown_time_zone)]
Latitude = Annotated[float, Field(strict=True, ge=-90, le=90)]
Longitude = Annotated[float, Field(strict=True, ge=-180, le=180)]
AttendanceRadius = Annotated[
    int, Field(strict=True, ge=MIN_ATTENDANCE_RADIUS_M, le=MAX_ATTENDANCE_RADIUS_M)
]


class BranchCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")
    name: Name
    code: BranchCode | None = Field(default=None, description="By default, the next of B1, B2, ...")
    address: LongText = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    attendance_radius_m: AttendanceRadius = DEFAULT_ATTENDANCE_RADIUS_M
    time_zone: TimeZone = DEFAULT_TIME_ZONE
    shared_drawer: bool = False
    opening_hours: OpeningHours = Field(default_factory=list)
    qris_picture_id: UUID | None = None


class BranchUpdate(ApiModel):
    name: Name = OMITTED
    code: BranchCode = OMITTED
    address: LongText = OMITTED
    lat: Latitude | None = None
    lng: Longitude | None = None
    attendance_radius_m: AttendanceRadius = OMITTED
    time_zone: TimeZone = OMITTED
    shared_drawer: bool = OMITTED
    opening_hours: OpeningHours = OMITTED
    public_slug: Slug | None = Field(default=None, description="Null unpublishes the branch.")
    allows_online_booking: bool = OMITTED
    qris_picture_id: UUID | None = None
    archived: bool = OMITTED


class BranchRead(ApiModel):
    id: UUID
    business_id: UUID
    name: str
    code: str
    address: str
    lat: float | None
    lng: float | None
    attendance_radius_m: int
    time_zone: str
    shared_drawer: bool = Field(description="Whether cashiers and Admins sell in one shift.")
    opening_hours: list[OpeningPeriod]
    archived: bool
    public_slug: str | None = Field(default=None, description="Its pages are at /shop/{slug}.")
    allows_online_booking: bool = False
    qris_picture_id: UUID | None = Field(default=None, description="Overrides the business's.")
