"""The production entry point: `uvicorn --factory klimis.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

import klimis.metadata  # noqa: F401
from klimis.accounts.dependencies import create_password_slots
from klimis.accounts.jobs import list_jobs
from klimis.accounts.router import router as accounts_router
from klimis.activity.router import router as activity_router
from klimis.administration.router import router as administration_router
from klimis.attendance.router import router as attendance_router
from klimis.background import run_jobs
from klimis.bookings.router import router as bookings_router
from klimis.branches.router import router as branches_router
from klimis.business.router import router as business_router
from klimis.catalog.router import router as catalog_router
from klimis.corrections.router import router as corrections_router
from klimis.customers.router import router as customers_router
from klimis.database.engine import create_database_engine, create_session_factory
from klimis.database.watchdog import DatabaseWatchdog
from klimis.devices.router import router as devices_router
from klimis.entries.router import router as entries_router
from klimis.expenses.router import router as expenses_router
from klimis.exports.router import router as exports_router
from klimis.http.admission import RequestSlots, admit_request
from klimis.http.body_limit import BodyLimitMiddleware
from klimis.http.cache_control import NoStoreMiddleware
from klimis.http.error_handlers import register_error_handlers
from klimis.http.health import router as health_router
from klimis.http.request_log import RequestLogMiddleware
from klimis.http.upload_limit import UploadLimitMiddleware
from klimis.imports.router import router as imports_router
from klimis.live.handshake_rate import HandshakeRateMiddleware
from klimis.live.listener import listen_for_changes
from klimis.live.router import router as live_router
from klimis.logs import configure_logging
from klimis.mail import Mailer, SmtpMailer
from klimis.pages.rendering import static_files
from klimis.pages.router import router as pages_router
from klimis.payroll.router import router as payroll_router
from klimis.pictures.router import router as pictures_router
from klimis.queue.router import router as queue_router
from klimis.reports.profit.router import router as profit_router
from klimis.reports.router import router as reports_router
from klimis.schemas import ErrorRead
from klimis.settings import Settings
from klimis.shift_details.router import router as shift_details_router
from klimis.staff.router import router as staff_router
from klimis.stock.router import router as stock_router
from klimis.sync.router import router as sync_router
from klimis.transactions.router import router as transactions_router
from klimis.vouchers.router import router as vouchers_router

ROUTERS = (
    # FastAPI tries the routes in order, so the most frequent ones come first.
    sync_router,
    entries_router,
    transactions_router,
    accounts_router,
    activity_router,
    administration_router,
    attendance_router,
    bookings_router,
    branches_router,
    business_router,
    catalog_router,
    corrections_router,
    customers_router,
    devices_router,
    expenses_router,
    exports_router,
    health_router,
    imports_router,
    live_router,
    pages_router,
    payroll_router,
    pictures_router,
    profit_router,
    queue_router,
    reports_router,
    shift_details_router,
    staff_router,
    stock_router,
    vouchers_router,
)


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    async with (
        app.state.watchdog.run_checks(),
        listen_for_changes(app.state.settings.database_url) as registry,
    ):
        app.state.subscription_registry = registry
        with run_jobs(list_jobs(app.state.session_factory, app.state.settings, app.state.mailer)):
            yield
    app.state.engine.dispose()


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    """Build the API. By default, settings come from the environment and mail goes over SMTP."""
    settings = settings or Settings()
    configure_logging(settings.log_level)

    app = FastAPI(
        title="Klimis API",
        version="1.1.0",
        lifespan=manage_connections,
        dependencies=[Depends(admit_request, scope="function")],
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorRead, "description": "Error"}},
        # FastAPI's own logs quote request values and exception messages, and slow every request.
        telemetry={"logs": False},
    )
    app.state.settings = settings
    app.state.mailer = mailer or SmtpMailer(settings)
    app.state.password_slots = create_password_slots()
    app.state.engine = create_database_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.request_slots = RequestSlots()
    app.state.watchdog = DatabaseWatchdog(settings.database_url)
    app.state.watchdog.watch_engine(app.state.engine)

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UploadLimitMiddleware, slots=app.state.request_slots)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(HandshakeRateMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app
