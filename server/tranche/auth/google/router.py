"""Google sign-in. The browser routes hold no transaction while they wait for Google."""

from typing import Annotated, Any

from fastapi import APIRouter, Query
from fastapi.datastructures import URL
from fastapi.responses import PlainTextResponse, RedirectResponse, Response

from tranche.auth import sessions
from tranche.auth.dependencies import ClientAddress, OwnerSession
from tranche.auth.google import service
from tranche.auth.google.models import GoogleRequest
from tranche.auth.google.provider import get_provider
from tranche.auth.google.schemas import GoogleCallbackQuery, GoogleSignIn, GoogleStartQuery
from tranche.auth.schemas import Session
from tranche.core.clock import get_current_time
from tranche.core.dependencies import AppResources
from tranche.core.errors import ApiError, InvalidFieldError
from tranche.core.resources import Resources

UNKNOWN_STATE_MESSAGE = "This sign-in link has expired. Go back to Tranche and try again."
UNKNOWN_STATE_RESPONSES: dict[int | str, dict[str, Any]] = {
    400: {"description": "The state is unknown or used.", "content": {"text/plain": {}}}
}

router = APIRouter(prefix="/google")


@router.get("/start", status_code=303, response_class=RedirectResponse)
async def start_google_sign_in(
    resources: AppResources,
    client_address: ClientAddress,
    query: Annotated[GoogleStartQuery, Query()],
) -> Response:
    """Redirects to Google, or to `redirectUrl` with `error`."""
    if query.redirect_url not in resources.settings.app_redirect_urls:
        raise InvalidFieldError("redirectUrl", "unlisted_url", "It is not in APP_REDIRECT_URLS.")
    try:
        provider = get_provider(resources.settings)
        async with resources.database.begin_as_owner() as session:
            request = await service.create_request(session, query, client_address)
        return build_redirect(await provider.build_authorization_url(request, query.login_hint))
    except ApiError as error:
        return build_app_redirect(query.redirect_url, error=error.code)


@router.get(
    "/callback", status_code=303, response_class=RedirectResponse, responses=UNKNOWN_STATE_RESPONSES
)
async def finish_google_sign_in(
    resources: AppResources, query: Annotated[GoogleCallbackQuery, Query()]
) -> Response:
    """Redirects to the start's `redirectUrl` with a single-use `code`, or with `error`."""
    async with resources.database.begin_as_owner() as session:
        request = await service.pop_request(session, query.state)
    if request is None:
        return PlainTextResponse(UNKNOWN_STATE_MESSAGE, status_code=400)
    try:
        code = await exchange_google_code(resources, request, query)
        return build_app_redirect(request.app_redirect_url, code=code)
    except ApiError as error:
        return build_app_redirect(request.app_redirect_url, error=error.code)


@router.post("")
async def sign_in_with_google(
    resources: AppResources, session: OwnerSession, body: GoogleSignIn
) -> Session:
    user = await service.redeem_code(session, resources.settings.secret_key, body)
    return await sessions.start_session(session, resources.settings.secret_key, user)


async def exchange_google_code(
    resources: Resources, request: GoogleRequest, query: GoogleCallbackQuery
) -> str:
    """Return the app's single-use code for the user that Google authenticated."""
    if query.code is None:
        code = "google_cancelled" if query.error == "access_denied" else "google_failed"
        raise ApiError(code, "Google returned no authorization code.")
    if request.expires_at <= get_current_time():
        raise ApiError("google_expired", "The sign-in request has expired.")
    claims = await get_provider(resources.settings).fetch_claims(request, query.code)
    async with resources.database.begin_as_owner() as session:
        user = await service.match_user(session, claims)
        return service.issue_code(session, resources.settings.secret_key, user, request)


def build_redirect(url: str | URL) -> RedirectResponse:
    return RedirectResponse(url, status_code=303, headers={"Cache-Control": "no-store"})


def build_app_redirect(redirect_url: str, **parameters: str) -> RedirectResponse:
    return build_redirect(URL(redirect_url).include_query_params(**parameters))
