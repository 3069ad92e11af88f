"""The pages that follow the queue: a customer's ticket, and the television's display."""

from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from klimis.http.dependencies import UnrestrictedSessionFactory
from klimis.pages.public_queue import load_queue
from klimis.pages.rendering import PageLanguage, PageRoute, PageToken, render_page
from klimis.pages.shop import load_shop
from klimis.pages.visitor import begin_visit

router = APIRouter(prefix="/shop/{slug}", route_class=PageRoute)


@router.get("/ticket/{token}")
def show_ticket(
    slug: str, token: PageToken, session_factory: UnrestrictedSessionFactory, language: PageLanguage
) -> HTMLResponse:
    """The page of an unknown token keeps updating, since its ticket may still be in an outbox."""
    with begin_visit(session_factory, slug, token) as context:
        shop = load_shop(context)
        queue = load_queue(context, shop)
    status_code = HTTPStatus.OK if queue.own_ticket else HTTPStatus.NOT_FOUND
    return render_page(
        "shop/ticket.html", language, status_code=status_code, is_live=True, shop=shop, queue=queue
    )


@router.get("/display")
def show_display(
    slug: str, session_factory: UnrestrictedSessionFactory, language: PageLanguage
) -> HTMLResponse:
    with begin_visit(session_factory, slug) as context:
        shop = load_shop(context)
        queue = load_queue(context, shop)
    return render_page("shop/display.html", language, is_live=True, shop=shop, queue=queue)
