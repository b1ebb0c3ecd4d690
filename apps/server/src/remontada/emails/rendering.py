from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from remontada.core.localization import Locale
from remontada.emails import texts
from remontada.outbox.service import RenderedEmail

_environment = Environment(
    loader=PackageLoader("remontada.emails"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class EmailContent:
    """The translated parts of an email. `details` holds (label, value) pairs."""

    title: str
    body: str
    details: list[tuple[str, str]]
    action_label: str
    action_url: str
    reason: str


def render_email(content: EmailContent, *, locale: Locale, unsubscribe_url: str) -> RenderedEmail:
    variables = {
        "locale": locale.value,
        "title": content.title,
        "content": content,
        "unsubscribe_label": texts.UNSUBSCRIBE_ACTION.format_text(locale),
        "unsubscribe_url": unsubscribe_url,
    }
    return RenderedEmail(
        subject=content.title,
        html_body=_environment.get_template("message.html").render(variables),
        text_body=_environment.get_template("message.txt").render(variables),
        unsubscribe_url=unsubscribe_url,
    )


def render_unsubscribe_page(
    text: texts.MessageText, *, locale: Locale, has_button: bool = False
) -> str:
    return _environment.get_template("unsubscribe.html").render(
        locale=locale.value,
        title=text.title.format_text(locale),
        body=text.body.format_text(locale),
        button_label=texts.UNSUBSCRIBE_ACTION.format_text(locale) if has_button else None,
    )


def format_local_time(instant: datetime, *, locale: Locale, time_zone: str) -> str:
    pattern = texts.DATE_TIME_PATTERN.format_text(locale)
    return format_datetime(instant, pattern, tzinfo=ZoneInfo(time_zone), locale=locale.value)
