"""The OpenID Connect code flow with Google."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache

import httpx2
import structlog
from authlib.integrations.starlette_client import OAuth, OAuthError, StarletteOAuth2App
from pydantic import BaseModel, SecretStr

from tranche.auth.google.models import GoogleRequest
from tranche.core.errors import ApiError
from tranche.core.schemas import Email
from tranche.core.settings import Settings

REQUEST_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class GoogleClaims(BaseModel):
    sub: str
    email: Email
    email_verified: bool = False
    hd: str | None = None
    """The company's domain. A personal account has none, whatever its address."""


@dataclass(frozen=True, slots=True)
class GoogleProvider:
    client: StarletteOAuth2App
    issuer: str
    callback_url: str

    async def build_authorization_url(self, request: GoogleRequest, login_hint: str | None) -> str:
        with convert_provider_errors():
            authorization = await self.client.create_authorization_url(
                self.callback_url,
                state=request.state,
                nonce=request.nonce,
                code_verifier=request.code_verifier,
                login_hint=login_hint,
                # Without this, a browser with one Google account could never pick another.
                prompt="select_account",
            )
        return str(authorization["url"])

    async def fetch_claims(self, request: GoogleRequest, code: str) -> GoogleClaims:
        """Exchange `code`, and verify the ID token's signature, issuer, audience and nonce."""
        # Google writes its issuer with and without the scheme.
        issuers = [self.issuer, self.issuer.partition("://")[2]]
        with convert_provider_errors():
            token = await self.client.fetch_access_token(
                self.callback_url, code=code, code_verifier=request.code_verifier
            )
            claims = await self.client.parse_id_token(
                token, request.nonce, claims_options={"iss": {"essential": True, "values": issuers}}
            )
            return GoogleClaims.model_validate(claims)


@contextmanager
def convert_provider_errors() -> Iterator[None]:
    try:
        yield
    except (OAuthError, httpx2.HTTPError, ValueError) as error:
        # The error's message can quote claims, so only its type and OAuth code are logged.
        logger.warning(
            "google_request_failed",
            error_type=type(error).__name__,
            oauth_error=getattr(error, "error", None),
        )
        raise ApiError("google_failed", "The request to Google failed.") from error


@cache
def create_client(issuer: str, client_id: str, client_secret: SecretStr) -> StarletteOAuth2App:
    """Cached, because the client keeps the discovery document and the signing keys."""
    return OAuth().register(
        "google",
        client_id=client_id,
        client_secret=client_secret.get_secret_value(),
        server_metadata_url=f"{issuer}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid email",
            "code_challenge_method": "S256",
            "timeout": REQUEST_TIMEOUT_SECONDS,
        },
    )


def get_provider(settings: Settings) -> GoogleProvider:
    if not (settings.public_url and settings.google_client_id and settings.google_client_secret):
        raise ApiError(
            "google_not_configured", "Set PUBLIC_URL, GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET."
        )
    issuer = str(settings.google_issuer_url).rstrip("/")
    return GoogleProvider(
        client=create_client(issuer, settings.google_client_id, settings.google_client_secret),
        issuer=issuer,
        callback_url=f"{str(settings.public_url).rstrip('/')}/auth/google/callback",
    )
