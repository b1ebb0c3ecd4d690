"""The worker's one LISTEN connection, which feeds its SocketHub."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
import structlog
from fastapi import FastAPI
from psycopg import sql
from pydantic import TypeAdapter, ValidationError

from remontada.core.clock import get_current_time
from remontada.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from remontada.notifications.events import (
    NOTIFY_CHANNEL,
    CloseSockets,
    DeliverEvent,
    EventType,
    RealtimeEvent,
)
from remontada.notifications.hub import SocketHub

APPLICATION_NAME = "remontada-listener"
HEARTBEAT_INTERVAL_SECONDS = 25
RECONNECT_DELAY_SECONDS = 1
TCP_TIMEOUT_MILLISECONDS = 10_000

COMMAND_ADAPTER = TypeAdapter[DeliverEvent | CloseSockets](DeliverEvent | CloseSockets)

logger = structlog.stdlib.get_logger()


@asynccontextmanager
async def manage_listener(application: FastAPI) -> AsyncIterator[None]:
    hub = application.state.socket_hub = SocketHub()
    database_url = parse_database_url(application.state.settings.database_url)
    conninfo = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
    tasks = [
        asyncio.create_task(_run_listener(hub, conninfo)),
        asyncio.create_task(_run_heartbeat(hub)),
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


async def _run_heartbeat(hub: SocketHub) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        hub.broadcast_event(RealtimeEvent(type=EventType.PING))


async def _run_listener(hub: SocketHub, conninfo: str) -> None:
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                conninfo,
                autocommit=True,
                application_name=APPLICATION_NAME,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                tcp_user_timeout=TCP_TIMEOUT_MILLISECONDS,
            ) as connection:
                await _relay_commands(hub, connection)
        except psycopg.Error as error:
            logger.warning("listener_disconnected", error=str(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _relay_commands(hub: SocketHub, connection: psycopg.AsyncConnection) -> None:
    await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(NOTIFY_CHANNEL)))
    # Commands published while there was no connection are lost.
    hub.broadcast_event(RealtimeEvent(type=EventType.RESYNC))
    while True:
        await _revoke_ended_sessions(hub, connection)
        async for notification in connection.notifies(timeout=HEARTBEAT_INTERVAL_SECONDS):
            _apply_command(hub, notification.payload)


async def _revoke_ended_sessions(hub: SocketHub, connection: psycopg.AsyncConnection) -> None:
    """Cover expiry and lost CloseSockets commands. The query also detects a dead connection."""
    session_ids = hub.get_session_ids()
    cursor = await connection.execute(
        "SELECT id FROM auth_session WHERE id = ANY(%s) AND expires_at > %s",
        (list(session_ids), get_current_time()),
    )
    hub.revoke_sessions(session_ids - {session_id for (session_id,) in await cursor.fetchall()})


def _apply_command(hub: SocketHub, payload: str) -> None:
    try:
        command = COMMAND_ADAPTER.validate_json(payload)
    except ValidationError:
        # During a deployment, a newer worker can publish an event type that this one lacks.
        logger.warning("listener_command_invalid")
        return
    if isinstance(command, DeliverEvent):
        hub.deliver_event(command.event, command.player_ids)
    else:
        hub.revoke_player(player_id=command.player_id, session_id=command.session_id)
