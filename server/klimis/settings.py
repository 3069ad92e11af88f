"""Configuration, read from environment variables named after the fields."""

from dataclasses import dataclass
from email.utils import parseaddr
from typing import Literal

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32
MIN_JWT_SECRET_DISTINCT_CHARACTERS = 10


@dataclass(frozen=True)
class Contact:
    name: str
    email: str


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    background_jobs_enabled: bool = True

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_from: str = "Klimis <klimis@localhost>"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    public_url: HttpUrl | None = None
    operator_contact: str | None = Field(default=None, pattern="@")

    @property
    def operator(self) -> Contact:
        name, email = parseaddr(self.operator_contact or self.smtp_from)
        return Contact(name or email, email)

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_JWT_SECRET_LENGTH
            or len(set(value)) < MIN_JWT_SECRET_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"JWT_SECRET must be at least {MIN_JWT_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret
