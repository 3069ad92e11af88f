from dataclasses import replace
from http import HTTPStatus

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from klimis.accounts import business_deletion
from klimis.accounts.dependencies import Auth
from klimis.http.dependencies import AppSettings
from klimis.localization import Language
from klimis.pages import queue_router, shop_router
from klimis.pages.rendering import PageLanguage, render_page
from klimis.settings import Settings

router = APIRouter(include_in_schema=False)
router.include_router(queue_router.router)
router.include_router(shop_router.router)


def render_document(name: str, language: Language, settings: Settings) -> HTMLResponse:
    """Render a page of prose, which has one template per language."""
    return render_page(f"{language}/{name}.html", language, operator=settings.operator)


def render_invalid_link(language: Language) -> HTMLResponse:
    return render_page("invalid_link.html", language, status_code=HTTPStatus.NOT_FOUND)


@router.api_route("/privacy", methods=["GET", "HEAD"])
async def show_privacy_policy(language: PageLanguage, settings: AppSettings) -> HTMLResponse:
    return render_document("privacy", language, settings)


@router.api_route("/account-deletion", methods=["GET", "HEAD"])
async def show_deletion_instructions(language: PageLanguage, settings: AppSettings) -> HTMLResponse:
    return render_document("account_deletion", language, settings)


@router.get("/cancel-deletion")
def redirect_to_cancellation_form(auth: Auth, language: PageLanguage, code: str = "") -> Response:
    """Takes the token from a mail that has no link."""
    token = code.strip()
    if business_deletion.find_pending_deletion(auth, token=token) is None:
        return render_invalid_link(language)
    return RedirectResponse(f"/cancel-deletion/{token}?lang={language}", HTTPStatus.SEE_OTHER)


@router.get("/cancel-deletion/{token}")
def show_cancellation_form(token: str, auth: Auth, language: PageLanguage) -> HTMLResponse:
    """Changes nothing, because mail scanners open every link."""
    deletion = business_deletion.find_pending_deletion(auth, token=token)
    if deletion is None:
        return render_invalid_link(language)
    return render_page("cancel_deletion.html", language, deletion=deletion)


@router.post("/cancel-deletion/{token}")
def cancel_deletion(token: str, auth: Auth, language: PageLanguage) -> HTMLResponse:
    admin = business_deletion.cancel_deletion(replace(auth, language=language), token=token)
    if admin is None:
        return render_invalid_link(language)
    return render_page("deletion_cancelled.html", language, has_account=admin.user_id is not None)
