import email
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller

from remontada.gateways.mail import SmtpMailGateway
from remontada.gateways.protocols import (
    GatewayRejectedError,
    GatewayUnavailableError,
    OutgoingEmail,
)
from tests.support.production import create_production_settings
from tests.support.servers import LOOPBACK, find_free_port, reserve_closed_port

UNSUBSCRIBE_HEADER = f"<https://remontada.test/unsubscribe?token={'a' * 200}>"
EMAIL = OutgoingEmail(
    recipient="lucia@example.com",
    subject="Sara Núñez ha registrado un partido",
    text_body="Confírmalo",
    html_body="<p>Confírmalo</p>",
    headers={"List-Unsubscribe": UNSUBSCRIBE_HEADER},
)


class RecordingHandler:
    def __init__(self):
        self.contents = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):
        self.contents.append(envelope.content)
        return "250 OK"

    def parse_message(self):
        [content] = self.contents
        return email.message_from_bytes(content, policy=email.policy.default)


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname=LOOPBACK, port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def gateway(smtp_server):
    return SmtpMailGateway(create_production_settings(smtp_port=smtp_server.port))


def test_email_arrives_as_text_and_html(gateway, smtp_server):
    gateway.send_email(EMAIL)

    message = smtp_server.handler.parse_message()
    assert message["Subject"] == EMAIL.subject
    assert [
        (part.get_content_type(), part.get_content())
        for part in message.walk()
        if not part.is_multipart()
    ] == [("text/plain", EMAIL.text_body), ("text/html", EMAIL.html_body)]


def test_long_unsubscribe_url_arrives_unbroken(gateway, smtp_server):
    gateway.send_email(EMAIL)

    assert UNSUBSCRIBE_HEADER.encode() in smtp_server.handler.contents[0]


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 No such user", GatewayRejectedError), ("451 Try later", GatewayUnavailableError)],
)
def test_only_a_permanent_refusal_is_a_rejection(gateway, smtp_server, reply, expected_error):
    smtp_server.handler.recipient_reply = reply

    with pytest.raises(expected_error):
        gateway.send_email(EMAIL)


def test_malformed_recipient_is_a_rejection(gateway):
    with pytest.raises(GatewayRejectedError):
        gateway.send_email(replace(EMAIL, recipient="not an address"))


def test_unreachable_server_is_an_outage():
    with reserve_closed_port() as port, pytest.raises(GatewayUnavailableError):
        SmtpMailGateway(create_production_settings(smtp_port=port)).send_email(EMAIL)
