"""Development entry points, for `uvicorn --factory`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import get_dev_database_url
from klimis.mail import Mail, Mailer
from klimis.main import create_app
from klimis.settings import Settings

DEV_JWT_SECRET = SecretStr("klimis-development-only-jwt-secret-0123456789")
MIN_BCRYPT_ROUNDS = 4


class ConsoleMailer:
    def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}\n", flush=True)


def build_dev_settings(database_url: str, *, background_jobs_enabled: bool = False) -> Settings:
    """Background jobs are off by default, because tests run each step of a job themselves."""
    return Settings(
        database_url=database_url,
        jwt_secret=DEV_JWT_SECRET,
        bcrypt_rounds=MIN_BCRYPT_ROUNDS,
        background_jobs_enabled=background_jobs_enabled,
    )


def create_preview_app(mailer: Mailer | None = None) -> FastAPI:
    """Build the API with CORS, which only the browser preview needs."""
    settings = build_dev_settings(get_dev_database_url(), background_jobs_enabled=True)
    app = create_app(settings, mailer)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def create_dev_app() -> FastAPI:
    """Build the preview API, with mail printed to the console."""
    return create_preview_app(ConsoleMailer())
