from typing import Annotated

from fastapi import Depends
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from remontada.auth.dependencies import Visitor
from remontada.core.localization import Locale, LocalizedText
from remontada.public_pages.texts import LABELS

PAGE_HEADERS = {
    # The pages show names that players typed, and run no script.
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    # The address of an invite or a standings page is its secret.
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}
# No caching either, so that revoking a link takes effect at once.
UNLISTED_PAGE_HEADERS = {"X-Robots-Tag": "noindex, nofollow", "Cache-Control": "no-store"}

_environment = Environment(
    loader=PackageLoader("remontada.public_pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class PageRenderer:
    """Renders in the language of the `lang` parameter, or else of the Accept-Language header."""

    def __init__(self, visitor: Visitor, lang: str = "") -> None:
        self.settings = visitor.settings
        self.locale = next((locale for locale in Locale if locale == lang), visitor.locale)

    def render_page(self, template_name: str, **variables: object) -> HTMLResponse:
        html = _environment.get_template(template_name).render(
            locale=self.locale,
            other_locale=Locale.EN if self.locale is Locale.ES else Locale.ES,
            translate=lambda key: LABELS[key].format_text(self.locale),
            operator_name=self.settings.operator_name,
            contact_email=self.settings.contact_email,
            app_store_url=self.settings.app_store_url,
            play_store_url=self.settings.play_store_url,
            **variables,
        )
        return HTMLResponse(html, headers=PAGE_HEADERS)

    def render_unlisted_page(self, template_name: str, **variables: object) -> HTMLResponse:
        response = self.render_page(template_name, **variables)
        response.headers.update(UNLISTED_PAGE_HEADERS)
        return response

    def render_notice(
        self, title: LocalizedText, message: LocalizedText, *, status_code: int, **values: object
    ) -> HTMLResponse:
        response = self.render_unlisted_page(
            "notice.html",
            title=title.format_text(self.locale),
            message=message.format_text(self.locale, **values),
        )
        response.status_code = status_code
        return response


Renderer = Annotated[PageRenderer, Depends()]
