import asyncio

from aiosmtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import ValidationError

from remontada.gateways.protocols import (
    GatewayRejectedError,
    GatewayUnavailableError,
    OutgoingEmail,
)
from remontada.gateways.settings import ProductionSettings

SENDER_NAME = "Remontada"
SMTP_TIMEOUT_SECONDS = 15
MIN_PERMANENT_FAILURE_CODE = 500


def is_permanent_failure(error: Exception) -> bool:
    """Only a refusal of this recipient or message: a refused sender is a configuration fault."""
    if isinstance(error, SMTPRecipientsRefused):
        return all(refusal.code >= MIN_PERMANENT_FAILURE_CODE for refusal in error.recipients)
    return isinstance(error, SMTPDataError) and error.code >= MIN_PERMANENT_FAILURE_CODE


class SmtpMailGateway:
    def __init__(self, settings: ProductionSettings) -> None:
        self.mailer = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=settings.smtp_username is not None,
                MAIL_USERNAME=settings.smtp_username or "",
                MAIL_PASSWORD=settings.smtp_password or "",
                MAIL_FROM=settings.smtp_sender,
                MAIL_FROM_NAME=SENDER_NAME,
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    def send_email(self, email: OutgoingEmail) -> None:
        try:
            message = MessageSchema(
                recipients=[email.recipient],
                subject=email.subject,
                # Mail clients show the last alternative that they support, so HTML goes second.
                subtype=MessageType.plain,
                body=email.text_body,
                alternative_body=email.html_body,
                multipart_subtype=MultipartSubtypeEnum.alternative,
                headers=dict(email.headers),
            )
        except ValidationError as error:
            raise GatewayRejectedError("recipient is not a deliverable address") from error
        try:
            asyncio.run(self.mailer.send_message(message))
        except (ConnectionErrors, SMTPException, OSError) as error:
            if is_permanent_failure(error):
                raise GatewayRejectedError(f"The SMTP server refused the email: {error}") from error
            raise GatewayUnavailableError(f"SMTP delivery failed: {error}") from error
