from pydantic import ConfigDict, Field

from tranche.core.schemas import RequestModel


class GoogleStartQuery(RequestModel):
    code_challenge: str = Field(
        pattern=r"^[A-Za-z0-9_-]{43}$", description="The S256 challenge of `codeVerifier`."
    )
    redirect_url: str = Field(max_length=2000, description="One of APP_REDIRECT_URLS.")
    login_hint: str | None = Field(default=None, max_length=320)


class GoogleCallbackQuery(RequestModel):
    # Google adds parameters of its own, such as `scope` and `authuser`.
    model_config = ConfigDict(extra="ignore")

    state: str = Field(max_length=200)
    code: str | None = Field(default=None, max_length=2000)
    error: str | None = Field(default=None, max_length=200)


class GoogleSignIn(RequestModel):
    code: str = Field(min_length=1, max_length=200)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
