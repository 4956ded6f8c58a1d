from fastapi import APIRouter

from convoca.core.schemas import ResponseModel
from convoca.core.settings import AppSettings

# Raise this when the app starts to depend on a new route or field. Version 1 has no GET /server.
API_VERSION = 2
# Raise this when an app that was built for an earlier API_VERSION no longer works.
MIN_API_VERSION = 1

router = APIRouter(tags=["server"])


class OperatorLinks(ResponseModel):
    privacy: str
    terms: str
    contact: str
    account_deletion: str
    ios_app: str | None
    android_app: str | None


class ServerInfo(ResponseModel):
    name: str
    api_version: int
    min_api_version: int
    links: OperatorLinks


@router.get("/server")
async def get_server_info(settings: AppSettings) -> ServerInfo:
    return ServerInfo(
        name=settings.server_name or str(settings.public_url.host),
        api_version=API_VERSION,
        min_api_version=MIN_API_VERSION,
        links=OperatorLinks(
            privacy=settings.build_public_url("/about/privacy"),
            terms=settings.build_public_url("/about/terms"),
            contact=settings.build_public_url("/about/contact"),
            account_deletion=settings.build_public_url("/about/account-deletion"),
            ios_app=str(settings.ios_app_url) if settings.ios_app_url else None,
            android_app=str(settings.android_app_url) if settings.android_app_url else None,
        ),
    )
