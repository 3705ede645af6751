"""An OpenID provider on authlib's server, which checks the client secret, nonce and PKCE.

It has no user database: the form that is posted to /authorize carries the ID token's claims.
"""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from authlib.integrations.flask_oauth2 import AuthorizationServer
from authlib.oauth2 import OAuth2Request
from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, ClientMixin
from authlib.oauth2.rfc7636 import CodeChallenge
from authlib.oidc.core import (
    AuthorizationCodeMixin,
    AuthorizationSessionMixin,
    OpenIDCode,
    UserInfo,
)
from flask import Flask, Response, render_template_string, request
from joserfc.jwk import KeySet

Claims = dict[str, Any]

CLIENT_ID = "tranche-development"
CLIENT_SECRET = "development-only-client-secret"
ACCOUNT_PICKER_PAGE = """<!doctype html><html lang="en"><title>Choose an account</title>
<meta name="viewport" content="width=device-width">
<form method="post" style="display: grid; gap: 8px; padding: 16px; font: 15px system-ui">
<h1>Choose an account</h1><p>This development provider stands in for Google.</p>
{% for claims in accounts %}
<button name="claims" value='{{ claims | tojson }}'>{{ claims.email }}</button>
{% endfor %}
<button>Cancel</button></form></html>"""


@dataclass
class Client(ClientMixin):
    callback_url: str

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_allowed_scope(self, scope: str | None) -> str | None:
        return scope

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri == self.callback_url

    def check_client_secret(self, client_secret: str) -> bool:
        return client_secret == CLIENT_SECRET

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method != "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"


@dataclass
class AuthorizationCode(AuthorizationCodeMixin):
    code: str
    claims: Claims
    parameters: dict[str, str]
    code_challenge: str
    code_challenge_method: str = "S256"

    def get_redirect_uri(self) -> str:
        return self.parameters["redirect_uri"]

    def get_scope(self) -> str:
        return self.parameters["scope"]

    def get_nonce(self) -> str:
        return self.parameters["nonce"]

    def get_auth_time(self) -> None:
        return None


CODES: dict[str, AuthorizationCode] = {}


class CodeGrant(AuthorizationCodeGrant[Client, Claims, AuthorizationCode]):
    def save_authorization_code(self, code: str, request: OAuth2Request[Client, Claims]) -> None:
        parameters = dict(request.payload.data)
        claims = request.user or {}
        CODES[code] = AuthorizationCode(code, claims, parameters, parameters["code_challenge"])

    def query_authorization_code(self, code: str, client: Client) -> AuthorizationCode | None:
        return CODES.get(code)

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        del CODES[authorization_code.code]

    def authenticate_user(self, authorization_code: AuthorizationCode) -> Claims:
        return authorization_code.claims


class IdTokenIssuer(OpenIDCode[Client, Claims, AuthorizationCode]):
    def exists_nonce(self, nonce: str, request: OAuth2Request[Client, Claims]) -> bool:
        return any(code.get_nonce() == nonce for code in list(CODES.values()))

    def generate_user_info(self, user: Claims, scope: str, claims: Claims | None) -> UserInfo:
        return UserInfo(user)

    def get_client_claims(self, client: Client) -> Claims:
        return {"iss": get_issuer(), "aud": CLIENT_ID}

    def get_authorization_code_claims(self, authorization_code: AuthorizationCode) -> Claims:
        """Posted claims take precedence, so that a test can ask for a wrong `iss` or `nonce`."""
        return super().get_authorization_code_claims(authorization_code) | authorization_code.claims


@dataclass
class BrowserSession(AuthorizationSessionMixin):
    claims: Claims | None

    def get_user(self) -> Claims | None:
        return self.claims


def get_issuer() -> str:
    return request.host_url.rstrip("/")


def create_provider_app(callback_url: str, accounts: Sequence[Claims] = ()) -> Flask:
    app = Flask(__name__)
    keys = KeySet.generate_key_set("RSA", 2048, count=1)
    server: AuthorizationServer[Client, Claims] = AuthorizationServer(
        app,
        query_client=lambda client_id: Client(callback_url) if client_id == CLIENT_ID else None,
        save_token=lambda token, request: None,
        resolve_jwks=lambda: keys,
    )
    server.register_grant(CodeGrant, [IdTokenIssuer(require_nonce=True), CodeChallenge()])

    @app.get("/.well-known/openid-configuration")
    def get_configuration() -> dict[str, Any]:
        return {
            "issuer": get_issuer(),
            "authorization_endpoint": f"{get_issuer()}/authorize",
            "token_endpoint": f"{get_issuer()}/token",
            "jwks_uri": f"{get_issuer()}/keys",
            "id_token_signing_alg_values_supported": ["RS256"],
        }

    @app.get("/keys")
    def get_keys() -> dict[str, Any]:
        return dict(keys.as_dict(private=False))

    @app.get("/authorize")
    def show_account_picker() -> str:
        return render_template_string(ACCOUNT_PICKER_PAGE, accounts=accounts)

    @app.post("/authorize")
    def authorize_account() -> Response:
        claims = json.loads(request.form.get("claims", "null"))
        grant = server.get_consent_grant(session=BrowserSession(claims))
        return server.create_authorization_response(grant_user=claims, grant=grant)

    @app.post("/token")
    def issue_token() -> Response:
        return server.create_token_response()

    return app
