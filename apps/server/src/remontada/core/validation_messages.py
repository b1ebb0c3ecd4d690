from pydantic_core import ErrorDetails

from remontada.core.errors import InvalidValueError
from remontada.core.localization import Locale, LocalizedText
from remontada.core.text import CONTROL_CHARACTER_MESSAGE, MAX_LENGTH_MESSAGE

FALLBACK_MESSAGE = LocalizedText(en="This value isn’t valid.", es="Este valor no es válido.")
OPTION_MESSAGE = LocalizedText(en="Choose one of the options.", es="Elige una de las opciones.")

# Keyed by Pydantic's error type, or by its first word; the placeholders are its context keys.
MESSAGES_BY_ERROR_TYPE = {
    "missing": LocalizedText(en="This field is required.", es="Este campo es obligatorio."),
    "enum": OPTION_MESSAGE,
    "literal_error": OPTION_MESSAGE,
    "string_too_short": LocalizedText(
        en="Use {min_length} or more characters.", es="Usa {min_length} o más caracteres."
    ),
    "string_too_long": MAX_LENGTH_MESSAGE,
    "string_unicode": CONTROL_CHARACTER_MESSAGE,
    "string_type": LocalizedText(en="Enter some text.", es="Escribe un texto."),
    "string_pattern_mismatch": LocalizedText(
        en="This isn’t in the right format.", es="El formato no es correcto."
    ),
    "too_short": LocalizedText(en="Add at least {min_length}.", es="Añade al menos {min_length}."),
    "too_long": LocalizedText(en="Add at most {max_length}.", es="Añade {max_length} como máximo."),
    "greater_than": LocalizedText(
        en="Enter a number above {gt}.", es="Escribe un número mayor que {gt}."
    ),
    "greater_than_equal": LocalizedText(en="The minimum is {ge}.", es="El mínimo es {ge}."),
    "less_than": LocalizedText(
        en="Enter a number below {lt}.", es="Escribe un número menor que {lt}."
    ),
    "less_than_equal": LocalizedText(en="The maximum is {le}.", es="El máximo es {le}."),
    "multiple_of": LocalizedText(
        en="Use steps of {multiple_of}.", es="Usa intervalos de {multiple_of}."
    ),
    "timezone_aware": LocalizedText(
        en="The date and time need a time zone.", es="La fecha y la hora necesitan zona horaria."
    ),
    "int": LocalizedText(en="Enter a whole number.", es="Escribe un número entero."),
    "float": LocalizedText(en="Enter a number.", es="Escribe un número."),
    "bool": LocalizedText(en="Choose yes or no.", es="Elige sí o no."),
    "date": LocalizedText(en="Enter a valid date.", es="Escribe una fecha válida."),
    "datetime": LocalizedText(
        en="Enter a valid date and time.", es="Escribe una fecha y una hora válidas."
    ),
    "uuid": LocalizedText(en="This identifier isn’t valid.", es="Este identificador no es válido."),
    "json": LocalizedText(
        en="The request isn’t valid JSON.", es="La petición no es un JSON válido."
    ),
}


def format_bound(bound: object, locale: Locale) -> object:
    if not isinstance(bound, float):
        return bound
    return f"{bound:g}".replace(".", ",") if locale == Locale.ES else f"{bound:g}"


def format_validation_message(error: ErrorDetails, locale: Locale) -> str:
    context = error.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, InvalidValueError):
        return cause.message.format_text(locale, **cause.values)

    error_type = error["type"]
    message = MESSAGES_BY_ERROR_TYPE.get(error_type) or MESSAGES_BY_ERROR_TYPE.get(
        error_type.partition("_")[0], FALLBACK_MESSAGE
    )
    bounds = {name: format_bound(bound, locale) for name, bound in context.items()}
    return message.format_text(locale, **bounds)
