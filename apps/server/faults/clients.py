"""Clients that recover as the app does: they resend requests, reconnect and refetch."""

import json
import socket
from contextlib import suppress
from itertools import count
from threading import Event
from time import monotonic, sleep

import httpx2
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from tests.support.concurrency import WAIT_TIMEOUT_SECONDS
from tests.support.matches import get_match
from tests.support.responses import list_all_items
from tests.support.servers import LOOPBACK
from tests.support.sockets import create_socket_token

RETRY_DELAY_SECONDS = 0.1
RECEIVE_TIMEOUT_SECONDS = 0.1
# Small, so that a client which stops reading soon blocks the server's writes.
RECEIVE_BUFFER_BYTES = 4096


class RetryingClient(httpx2.Client):
    """Alternates between the API workers, and resends after a lost connection or a 5xx."""

    def __init__(self, deployment):
        super().__init__(timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)
        self.deployment = deployment
        self.attempt_numbers = count()
        self.status_codes = set()

    def choose_port(self):
        ports = self.deployment.list_api_ports()
        return ports[next(self.attempt_numbers) % len(ports)]

    def request(self, method, path, **options):
        deadline = monotonic() + WAIT_TIMEOUT_SECONDS
        while monotonic() < deadline:
            with suppress(httpx2.TransportError):
                url = f"http://{LOOPBACK}:{self.choose_port()}{path}"
                response = super().request(method, url, **options)
                self.status_codes.add(response.status_code)
                if not response.is_server_error:
                    return response
            sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for {WAIT_TIMEOUT_SECONDS} s")


def load_match_statuses(player, season_id):
    matches = list_all_items(player, f"/seasons/{season_id}/matches", page_size=100)
    return {match["id"]: match["status"] for match in matches}


class SocketClient:
    """Caches a season's match statuses.

    An event refetches only its own match, so one that is lost without a resync leaves the cache
    wrong for good.
    """

    def __init__(self, player, season_id):
        self.player = player
        self.season_id = season_id
        self.match_statuses = {}
        self.resync_count = 0
        self.is_stalled = False
        self.stop_event = Event()

    def follow_events(self):
        while not self.stop_event.is_set():
            with suppress(OSError, WebSocketException), self.open_socket() as websocket:
                self.refetch_matches()
                self.receive_events(websocket)
            sleep(RETRY_DELAY_SECONDS)

    def open_socket(self):
        token = create_socket_token(self.player)
        port = self.player.client.choose_port()
        connection = socket.create_connection((LOOPBACK, port))
        connection.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, RECEIVE_BUFFER_BYTES)
        url = f"ws://{LOOPBACK}:{port}/ws?token={token}"
        return connect(url, sock=connection, ping_interval=None, close_timeout=1)

    def receive_events(self, websocket):
        while not self.stop_event.is_set():
            if self.is_stalled:
                sleep(RECEIVE_TIMEOUT_SECONDS)
                continue
            with suppress(TimeoutError):
                self.apply_event(json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS)))

    def apply_event(self, event):
        if event["type"] == "resync":
            self.refetch_matches()
        elif event["matchId"] and event["seasonId"] == self.season_id:
            status = get_match(self.player, {"id": event["matchId"]})["status"]
            if status == "cancelled":
                self.match_statuses.pop(event["matchId"], None)
            else:
                self.match_statuses[event["matchId"]] = status

    def refetch_matches(self):
        self.match_statuses = load_match_statuses(self.player, self.season_id)
        self.resync_count += 1
