"""The files with which iOS and Android confirm that the app may use this domain's passkeys."""

from typing import Any

from fastapi import APIRouter, Request

from lampstand.config import Settings

ANDROID_PACKAGE_NAME = "app.lampstand"

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
def get_apple_association(request: Request) -> dict[str, Any]:
    settings: Settings = request.app.state.settings
    return {"webcredentials": {"apps": [settings.apple_app_id] if settings.apple_app_id else []}}


@router.get("/assetlinks.json")
def get_android_association(request: Request) -> list[dict[str, Any]]:
    settings: Settings = request.app.state.settings
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return [statement] if settings.android_certificate_fingerprints else []
