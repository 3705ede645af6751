"""Simulates an unreachable or slow server."""

import asyncio
from typing import Annotated, Literal

from fastapi import APIRouter, Body, Request, Response
from starlette.types import ASGIApp, Receive, Scope, Send

NetworkMode = Literal["online", "slow", "offline"]
SLOW_DELAY_SECONDS = 20

router = APIRouter()


@router.get("/network")
async def get_network_mode(request: Request) -> dict[str, NetworkMode]:
    return {"mode": request.app.state.network_mode}


@router.put("/network", status_code=204)
async def set_network_mode(
    request: Request, mode: Annotated[NetworkMode, Body(embed=True)]
) -> None:
    request.app.state.network_mode = mode
    if mode == "offline":
        await request.app.state.realtime_server.disconnect_all()


class NetworkModeMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_api_request = scope["type"] != "lifespan" and not scope["path"].startswith("/dev/")
        mode = scope["app"].state.network_mode if is_api_request else "online"
        if mode == "offline":
            await Response(status_code=502)(scope, receive, send)
            return
        if mode == "slow":
            await asyncio.sleep(SLOW_DELAY_SECONDS)
        await self.app(scope, receive, send)
