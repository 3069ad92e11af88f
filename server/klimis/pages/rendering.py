from collections.abc import Callable, Coroutine
from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.types import Scope

from klimis.http.dependencies import RequestLanguage, get_language
from klimis.localization import Language, parse_language, translate_message
from klimis.money import format_number
from klimis.pages.errors import PageNotFoundError

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "X-Content-Type-Options": "nosniff",
    # A page's address can hold a secret token.
    "Referrer-Policy": "no-referrer",
}
LIVE_PAGE_HEADERS = PAGE_HEADERS | {
    "Content-Security-Policy": f"{CONTENT_SECURITY_POLICY}; script-src 'self'; connect-src 'self'"
}

environment = Environment(
    loader=PackageLoader("klimis.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters["number"] = format_number


class RevalidatedFiles(StaticFiles):
    """Lets a browser keep the fonts and styles between the pages of a booking."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


static_files = RevalidatedFiles(directory=Path(__file__).parent / "static")


async def get_page_language(request_language: RequestLanguage, lang: str = "") -> Language:
    return parse_language(lang) if lang else request_language


async def parse_page_token(token: str) -> UUID:
    try:
        return UUID(token)
    except ValueError:
        raise PageNotFoundError from None


PageLanguage = Annotated[Language, Depends(get_page_language)]
PageToken = Annotated[UUID, Depends(parse_page_token)]


def render_page(
    template_name: str,
    language: Language,
    *,
    status_code: int = HTTPStatus.OK,
    is_live: bool = False,
    **values: object,
) -> HTMLResponse:
    """A template reads short texts from the catalogs with `t(key, **values)`.

    Only a page that `is_live` may run a script, with which it updates itself.
    """
    html = environment.get_template(template_name).render(
        language=language, t=partial(translate_message, language), **values
    )
    return HTMLResponse(html, status_code, LIVE_PAGE_HEADERS if is_live else PAGE_HEADERS)


class PageRoute(APIRoute):
    """Responds to `PageNotFoundError` with a page."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except PageNotFoundError:
                lang = request.query_params.get("lang", "")
                language = await get_page_language(await get_language(request), lang)
                return render_page("not_found.html", language, status_code=HTTPStatus.NOT_FOUND)

        return handle_page_request
