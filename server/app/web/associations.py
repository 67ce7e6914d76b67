"""The files by which iOS and Android verify that the app may open this host's links."""

from fastapi import APIRouter
from pydantic import JsonValue

from app.dependencies import RuntimeDep
from app.errors import NotFoundError

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(runtime: RuntimeDep) -> JsonValue:
    app_id = runtime.settings.ios_app_id
    if app_id is None:
        raise NotFoundError("IOS_APP_ID is unset")
    components: JsonValue = [{"/": "/open/*"}, {"/": "/t/*"}]
    return {"applinks": {"details": [{"appIDs": [app_id], "components": components}]}}


@router.get("/assetlinks.json")
async def get_android_association(runtime: RuntimeDep) -> JsonValue:
    fingerprints = runtime.settings.android_cert_fingerprints
    if fingerprints is None:
        raise NotFoundError("ANDROID_CERT_FINGERPRINTS is unset")
    target: JsonValue = {
        "namespace": "android_app",
        "package_name": runtime.settings.android_package,
        "sha256_cert_fingerprints": [*fingerprints.replace(",", " ").split()],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
