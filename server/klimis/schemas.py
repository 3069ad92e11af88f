"""The base model and the field types that the domains' schemas share."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from klimis.limits import MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PERCENT

# The default of a PATCH field that may be absent but not null. Pydantic does not validate
# defaults, and `model_dump(exclude_unset=True)` leaves them out.
OMITTED: Any = None


class ApiModel(BaseModel):
    """Has snake_case attributes in Python and camelCase fields in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class RecordRead(ApiModel):
    """A response that is built from an ORM record, in which no camelCase attribute is looked up."""

    model_config = ConfigDict(validate_by_alias=False)


class ErrorRead(ApiModel):
    code: str
    message: str = Field(description="For the user, in the request's Accept-Language.")
    details: dict[str, Any]


def reject_null_character(text: str) -> str:
    if "\0" in text:
        raise PydanticCustomError("null_character", "PostgreSQL text cannot contain U+0000")
    return text


def reject_blank_text(text: str) -> str:
    if not text:
        raise PydanticCustomError("blank", "text must contain a non-whitespace character")
    return text


ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_null_character),
]
LongText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH),
    AfterValidator(reject_null_character),
]
Name = Annotated[ShortText, AfterValidator(reject_blank_text)]
Reason = Annotated[LongText, AfterValidator(reject_blank_text)]

Amount = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]

# Exact in Python, and a number instead of Pydantic's default string in JSON.
JsonDecimal = Annotated[
    Decimal,
    Field(decimal_places=2),
    PlainSerializer(float, return_type=float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
Percent = Annotated[JsonDecimal, Field(ge=0, le=MAX_PERCENT)]

Weekday = Annotated[int, Field(strict=True, ge=1, le=7, description="1 is Monday.")]

# Bounded, so that date arithmetic on it cannot overflow.
BusinessDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2999, 12, 31))]
