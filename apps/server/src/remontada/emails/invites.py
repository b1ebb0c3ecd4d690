from datetime import timedelta

from remontada.auth.dependencies import RequestContext
from remontada.core.clock import get_current_time
from remontada.core.rate_limits import EMAIL_INVITE_QUOTA, consume_quota
from remontada.emails import texts
from remontada.emails.models import InviteOptOut
from remontada.emails.rendering import EmailContent, render_email
from remontada.emails.subscriptions import (
    Subscriber,
    SubscriberKind,
    build_unsubscribe_url,
    hash_address,
)
from remontada.leagues.invites import build_invite_url
from remontada.leagues.models import League
from remontada.outbox.service import queue_email
from remontada.players.summaries import load_player_summaries

INVITE_EMAIL_LIFETIME = timedelta(days=3)


def queue_invite_email(context: RequestContext, *, league: League, address: str) -> None:
    """Queue an invite in the admin's language. The admin does not learn of an opt-out."""
    session, settings, locale = context.session, context.settings, context.locale
    consume_quota(session, settings, EMAIL_INVITE_QUOTA, context.player_id)
    address_digest = hash_address(settings, address)
    opt_out = session.get(InviteOptOut, address_digest)
    if opt_out is not None or league.invite_code is None:
        return

    admin = load_player_summaries(session, [league.admin_id], locale)[league.admin_id]
    content = EmailContent(
        title=texts.LEAGUE_INVITE.title.format_text(
            locale, actor=admin.display_name, league=league.name
        ),
        body=texts.LEAGUE_INVITE.body.format_text(locale),
        details=[
            (texts.LEAGUE_LABEL.format_text(locale), league.name),
            (texts.INVITE_CODE_LABEL.format_text(locale), league.invite_code),
        ],
        action_label=texts.JOIN_LEAGUE_ACTION.format_text(locale),
        action_url=build_invite_url(settings, league.invite_code),
        reason=texts.INVITE_REASON.format_text(locale),
    )
    subscriber = Subscriber(SubscriberKind.ADDRESS, address_digest)
    queue_email(
        session,
        render_email(
            content, locale=locale, unsubscribe_url=build_unsubscribe_url(settings, subscriber)
        ),
        address=address,
        recipient_id=None,
        actor_id=context.player_id,
        expires_at=get_current_time() + INVITE_EMAIL_LIFETIME,
    )
