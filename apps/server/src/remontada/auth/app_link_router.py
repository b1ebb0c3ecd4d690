"""The files through which iOS and Android verify that this host's links belong to the app."""

from fastapi import APIRouter

from remontada.auth.callback_router import RETURN_PATH
from remontada.auth.dependencies import Visitor

APP_LINK_PATHS = (RETURN_PATH, "/join/*")

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(visitor: Visitor) -> dict[str, object]:
    app_ids = [f"{visitor.settings.apple_team_id}.{visitor.settings.ios_bundle_id}"]
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
        # ASWebAuthenticationSession verifies an HTTPS callback through this section.
        "webcredentials": {"apps": app_ids},
    }


@router.get("/assetlinks.json")
async def get_android_asset_links(visitor: Visitor) -> list[dict[str, object]]:
    target = {
        "namespace": "android_app",
        "package_name": visitor.settings.android_package_name,
        "sha256_cert_fingerprints": visitor.settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
