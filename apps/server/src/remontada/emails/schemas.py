from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from remontada.core.errors import InvalidValueError
from remontada.core.localization import LocalizedText
from remontada.core.schemas import ApiModel

INVALID_ADDRESS_MESSAGE = LocalizedText(
    en="Enter a valid email address.", es="Escribe una dirección de correo válida."
)


def normalize_address(address: str) -> str:
    try:
        return validate_email(address.strip(), check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise InvalidValueError(INVALID_ADDRESS_MESSAGE) from error


class EmailInviteRequest(ApiModel):
    email: Annotated[str, Field(max_length=320), AfterValidator(normalize_address)]
