"""Signed tokens and keyed hashes. Each purpose has its own audience or key."""

import hmac
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from tranche.core.clock import get_current_time
from tranche.core.errors import UnauthorizedError

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "tranche:access"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True, slots=True)
class AccessClaims:
    sign_in_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def encode_token(secret_key: SecretStr, audience: str, claims: dict[str, Any]) -> str:
    return jwt.encode({**claims, "aud": audience}, load_signing_key(secret_key), ALGORITHM)


def decode_token(secret_key: SecretStr, audience: str, token: str) -> dict[str, Any]:
    """Return the claims, or raise jwt.InvalidTokenError."""
    return jwt.decode(token, load_signing_key(secret_key), [ALGORITHM], audience=audience)


def encode_access_token(secret_key: SecretStr, sign_in_id: UUID) -> str:
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    return encode_token(secret_key, ACCESS_AUDIENCE, {"sid": str(sign_in_id), "exp": expires_at})


def decode_access_token(secret_key: SecretStr, token: str) -> AccessClaims:
    with suppress(jwt.InvalidTokenError):
        claims = verify_access_token(secret_key, token)
        if claims.expires_at > get_current_time():
            return claims
    raise UnauthorizedError("invalid_token", "The access token is invalid or expired.")


@lru_cache(maxsize=4096)
def verify_access_token(secret_key: SecretStr, token: str) -> AccessClaims:
    """A client repeats its token, so the signature is checked once. The result may have expired."""
    claims = decode_token(secret_key, ACCESS_AUDIENCE, token)
    return AccessClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def compute_keyed_hash(secret_key: SecretStr, purpose: str, value: str) -> bytes:
    key = hmac.digest(secret_key.get_secret_value().encode(), purpose.encode(), "sha256")
    return hmac.digest(key, value.encode(), "sha256")
