from fastapi import APIRouter

from remontada.accounts.deletion import delete_account
from remontada.auth.dependencies import Caller
from remontada.auth.refresh_tokens import revoke_refresh_tokens
from remontada.auth.sessions import verify_session

router = APIRouter(tags=["accounts"])


@router.delete("/players/me", status_code=204)
def delete_own_account(caller: Caller) -> None:
    # Not caller.begin(): two deletions would each lock their session row and wait for the other's.
    with caller.session_factory.begin() as session:
        verify_session(session, caller.claims.session_id)
        encrypted_tokens = delete_account(session, player_id=caller.player_id)
    revoke_refresh_tokens(caller.settings, caller.gateways, encrypted_tokens)
