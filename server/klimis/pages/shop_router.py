"""The shop page, and the bookings made on it."""

from dataclasses import asdict
from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import ValidationError
from starlette.datastructures import FormData

from klimis.errors import ApiError, NotFoundError
from klimis.http.client import parse_client
from klimis.http.dependencies import UnrestrictedSessionFactory
from klimis.http.error_handlers import translate_violation
from klimis.localization import Language, translate_message
from klimis.pages import online_bookings
from klimis.pages.booking_form import load_booking_form
from klimis.pages.errors import PageNotFoundError
from klimis.pages.public_queue import load_queue
from klimis.pages.rendering import PageLanguage, PageRoute, PageToken, render_page
from klimis.pages.shop import load_menu, load_shop
from klimis.pages.visitor import VisitorContext, begin_visit
from klimis.pictures.models import Picture
from klimis.pictures.responses import build_picture_response

router = APIRouter(prefix="/shop/{slug}", route_class=PageRoute)


async def read_form(request: Request) -> FormData:
    return await request.form(max_files=0)


def describe_errors(error: ApiError | ValidationError, language: Language) -> dict[str, str]:
    """Return messages by the name of an input, or under `form` if they belong to none."""
    if isinstance(error, NotFoundError):
        return {"form": translate_message(language, "shop.choice_unavailable")}
    if isinstance(error, ApiError):
        return {"form": translate_message(language, error.code, **asdict(error))}
    messages = {str(item["loc"][0]): translate_violation(language, item) for item in error.errors()}
    if messages.keys() - {"name", "phone"}:
        messages["form"] = translate_message(language, "shop.choice_missing")
    return messages


def render_shop(
    context: VisitorContext,
    request: Request,
    language: Language,
    entered_values: FormData | None = None,
    errors: dict[str, str] | None = None,
) -> HTMLResponse:
    shop = load_shop(context)
    return render_page(
        "shop/shop.html",
        language,
        shop=shop,
        form=load_booking_form(context, shop, request.query_params),
        queue=load_queue(context, shop),
        nonce=uuid4(),
        entered_values=entered_values or {},
        errors=errors or {},
    )


def redirect_to_booking(slug: str, token: UUID, language: Language) -> RedirectResponse:
    return RedirectResponse(f"/shop/{slug}/booking/{token}?lang={language}", HTTPStatus.SEE_OTHER)


@router.api_route("", methods=["GET", "HEAD"])
def show_shop(
    slug: str, request: Request, session_factory: UnrestrictedSessionFactory, language: PageLanguage
) -> HTMLResponse:
    with begin_visit(session_factory, slug) as context:
        return render_shop(context, request, language)


@router.get("/logo/{picture_id:uuid}")
def show_logo(slug: str, picture_id: UUID, session_factory: UnrestrictedSessionFactory) -> Response:
    """A policy hides every picture but the current logo from a visitor."""
    with begin_visit(session_factory, slug) as context:
        logo = context.find_record(Picture, picture_id)
        if logo is None:
            raise PageNotFoundError
        return build_picture_response(logo)


@router.post("")
def submit_booking(
    slug: str,
    request: Request,
    form_data: Annotated[FormData, Depends(read_form)],
    session_factory: UnrestrictedSessionFactory,
    language: PageLanguage,
) -> Response:
    client = parse_client(request.client.host if request.client else "")
    try:
        submission = online_bookings.BookingSubmission.model_validate(
            {**form_data, "serviceIds": form_data.getlist("serviceIds")}
        )
        online_bookings.submit_booking(session_factory, slug, submission, client)
    except (ApiError, ValidationError) as error:
        with begin_visit(session_factory, slug) as context:
            errors = describe_errors(error, language)
            response = render_shop(context, request, language, form_data, errors)
        response.status_code = (
            error.status_code if isinstance(error, ApiError) else HTTPStatus.UNPROCESSABLE_ENTITY
        )
        return response
    return redirect_to_booking(slug, submission.token, language)


@router.get("/booking/{token}")
def show_booking(
    slug: str, token: PageToken, session_factory: UnrestrictedSessionFactory, language: PageLanguage
) -> HTMLResponse:
    with begin_visit(session_factory, slug, token) as context:
        shop = load_shop(context)
        booking = online_bookings.get_own_booking(context, token)
        menu = load_menu(context, shop, booking.barber_id)
        return render_page(
            "shop/booking.html",
            language,
            shop=shop,
            booking=booking,
            services=[item for item in menu if item.id in booking.service_ids],
            can_cancel=online_bookings.can_cancel(booking),
        )


@router.post("/booking/{token}")
def cancel_booking(
    slug: str, token: PageToken, session_factory: UnrestrictedSessionFactory, language: PageLanguage
) -> RedirectResponse:
    with begin_visit(session_factory, slug, token) as context:
        online_bookings.cancel_own_booking(context, token)
    return redirect_to_booking(slug, token, language)
