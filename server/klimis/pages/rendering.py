from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined

from klimis.http.dependencies import RequestLanguage
from klimis.localization import Language, parse_language, translate_message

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

environment = Environment(
    loader=PackageLoader("klimis.pages"), autoescape=True, undefined=StrictUndefined
)
static_files = StaticFiles(directory=Path(__file__).parent / "static")


async def get_page_language(request_language: RequestLanguage, lang: str = "") -> Language:
    return parse_language(lang) if lang else request_language


PageLanguage = Annotated[Language, Depends(get_page_language)]


def render_page(
    template_name: str, language: Language, *, status_code: int = HTTPStatus.OK, **values: object
) -> HTMLResponse:
    """A template reads short texts from the catalogs with `t(key, **values)`."""
    html = environment.get_template(template_name).render(
        language=language, t=partial(translate_message, language), **values
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)
