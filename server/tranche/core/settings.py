"""Server settings, read from environment variables."""

from typing import Annotated, Literal, TypeVar

from pydantic import (
    AnyUrl,
    BeforeValidator,
    Field,
    HttpUrl,
    NameEmail,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """The only setting that the command line needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    celery_broker_url: str = Field(repr=False)
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ] = Field(repr=False)
    mail_from: NameEmail
    storage_url: str = Field(pattern=r"^(file|s3)://")
    public_url: HttpUrl | None = None
    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    google_issuer_url: HttpUrl = HttpUrl("https://accounts.google.com")
    app_redirect_urls: CommaSeparated = ["tranche://auth/google"]
    language_model_url: HttpUrl | None = None
    language_model_name: str | None = None
    language_model_api_key: SecretStr | None = None
    mailbox_allowed_hosts: CommaSeparated = []
    cors_origins: CommaSeparated = []
    log_level: Literal["info", "warning"] = "info"


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each variable to fix."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(item['loc'][0]).upper()} "
            + ("is not set" if item["type"] == "missing" else f"is invalid ({item['msg']})")
            for item in error.errors()
        ]
        raise SystemExit(f"Fix the environment: {'; '.join(problems)}.") from None
