from fastapi import APIRouter, BackgroundTasks

from tranche.auth import codes, credentials, sessions
from tranche.auth.dependencies import ClientAddress, OwnerSession
from tranche.auth.google.router import router as google_router
from tranche.auth.schemas import (
    CodeRequest,
    CodeSent,
    CodeVerification,
    PasswordSignIn,
    RefreshRequest,
    Session,
    SignOutRequest,
)
from tranche.core.dependencies import AppResources
from tranche.core.outbox import DELIVER_MAIL_TASK
from tranche.core.task_queue import enqueue_task

router = APIRouter(prefix="/auth", tags=["sign-in"])
router.include_router(google_router)


@router.post("/code/request")
async def request_code(
    resources: AppResources,
    session: OwnerSession,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    body: CodeRequest,
) -> CodeSent:
    user = await credentials.get_active_user(session, body.email, client_address)
    await codes.issue_code(session, resources.settings, user)
    background_tasks.add_task(enqueue_task, resources.task_queue, DELIVER_MAIL_TASK)
    return CodeSent(
        expires_in_seconds=codes.CODE_LIFETIME.seconds,
        resend_in_seconds=codes.RESEND_LIMIT.window.seconds,
    )


@router.post("/code/verify")
async def verify_code(
    resources: AppResources,
    session: OwnerSession,
    client_address: ClientAddress,
    body: CodeVerification,
) -> Session:
    user = await credentials.get_active_user(session, body.email, client_address)
    await codes.redeem_code(session, resources.settings, user, body.code)
    return await sessions.start_session(session, resources.settings.secret_key, user)


@router.post("/password")
async def sign_in_with_password(
    resources: AppResources,
    session: OwnerSession,
    client_address: ClientAddress,
    body: PasswordSignIn,
) -> Session:
    user = await credentials.get_active_user(session, body.email, client_address)
    await credentials.check_password(session, user, body.password)
    return await sessions.start_session(session, resources.settings.secret_key, user)


@router.post("/refresh")
async def refresh_session(
    resources: AppResources, session: OwnerSession, body: RefreshRequest
) -> Session:
    return await sessions.refresh_session(session, resources.settings.secret_key, body)


@router.post("/sign-out", status_code=204)
async def sign_out(resources: AppResources, session: OwnerSession, body: SignOutRequest) -> None:
    await sessions.end_session(session, resources.settings.secret_key, body.refresh_token)
