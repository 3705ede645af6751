import json
import secrets
from urllib.parse import parse_qsl, urlsplit

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from tests.support.workspaces import ApiClient

APP_REDIRECT_URL = "tranche://auth/google"


def get_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class GoogleFlow:
    """Acts as the app and its browser for one sign-in."""

    def __init__(self, api_url):
        self.client = ApiClient(api_url)
        self.code_verifier = secrets.token_hex(32)

    def send_start(self, **parameters):
        challenge = create_s256_code_challenge(self.code_verifier)
        defaults = {"codeChallenge": challenge, "redirectUrl": APP_REDIRECT_URL}
        return self.client.get("/auth/google/start", params={**defaults, **parameters})

    def start(self, **parameters):
        self.authorization_url = self.send_start(**parameters).headers["Location"]
        return get_query(self.authorization_url)

    def authorize(self, claims):
        """Sign in at the provider, and return the query that it sends to the callback."""
        response = httpx2.post(self.authorization_url, data={"claims": json.dumps(claims)})
        return get_query(response.headers["Location"])

    def send_callback(self, query):
        return self.client.get("/auth/google/callback", params=query)

    def finish(self, callback_query):
        """Return the query with which the browser returns to the app."""
        location = self.send_callback(callback_query).headers["Location"]
        assert location.startswith(f"{APP_REDIRECT_URL}?")
        return get_query(location)

    def run_browser_steps(self, claims):
        self.start()
        return self.finish(self.authorize(claims))

    def redeem(self, code, code_verifier=None):
        body = {"code": code, "codeVerifier": code_verifier or self.code_verifier}
        return self.client.post("/auth/google", json=body)
