import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError

from remontada.auth.dependencies import Visitor
from remontada.auth.errors import InvalidSessionError
from remontada.auth.sessions import verify_session
from remontada.auth.tokens import decode_socket_token
from remontada.core.database import SessionFactory
from remontada.notifications.events import RealtimeEvent
from remontada.notifications.hub import SocketHub, Subscription
from remontada.notifications.listener import manage_listener

INVALID_SESSION_CLOSE_CODE = 4401
SEND_TIMEOUT_SECONDS = 10

router = APIRouter(lifespan=manage_listener)

# OpenAPI cannot describe a WebSocket. A webhook is its nearest form of a server-sent message.
webhooks = APIRouter()


@webhooks.post("realtime-event", operation_id="receive_realtime_event", status_code=204)
def receive_realtime_event(event: RealtimeEvent) -> None:
    """A text message on `/ws?token=`. Close code 4401 means an invalid token or session."""


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, visitor: Visitor, token: str = "") -> None:
    hub: SocketHub = websocket.app.state.socket_hub
    with suppress(WebSocketDisconnect, TimeoutError):
        try:
            claims = decode_socket_token(token, visitor.settings)
            # Subscribing before the check leaves no moment in which a sign-out goes unnoticed.
            with hub.open_subscription(
                player_id=claims.player_id, session_id=claims.session_id
            ) as subscription:
                await run_in_threadpool(_check_session, visitor.session_factory, claims.session_id)
                await websocket.accept()
                await _serve_subscription(websocket, subscription)
        except InvalidSessionError:
            await _refuse_socket(websocket, INVALID_SESSION_CLOSE_CODE)
        except SQLAlchemyError:
            await _refuse_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


def _check_session(session_factory: SessionFactory, session_id: UUID) -> None:
    with session_factory.begin() as session:
        verify_session(session, session_id)


async def _refuse_socket(websocket: WebSocket, close_code: int) -> None:
    # A client receives the close code only after the handshake has completed.
    await websocket.accept()
    await websocket.close(close_code)


async def _serve_subscription(websocket: WebSocket, subscription: Subscription) -> None:
    """Run until the client disconnects or stalls, or its session is revoked."""
    revocation = asyncio.create_task(subscription.revoked.wait())
    tasks = [
        revocation,
        asyncio.create_task(_send_messages(websocket, subscription)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    for task in finished_tasks:
        task.result()
    if finished_tasks == {revocation}:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await websocket.close(INVALID_SESSION_CLOSE_CODE)


async def _send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        message = await subscription.messages.get()
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await websocket.send_text(message)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    """The protocol is one-way, so the client's messages are discarded."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
