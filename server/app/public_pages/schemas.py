from pydantic import Field

from app.schemas import ApiModel


class PublicPageInput(ApiModel):
    is_enabled: bool


class PublicPageSetting(PublicPageInput):
    url: str | None = Field(description="Null if the server has no public address.")
