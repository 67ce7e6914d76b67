from typing import Literal

from pydantic import Field, HttpUrl

from app.bookings.enums import PaymentMethod
from app.schemas import ApiModel


class Health(ApiModel):
    status: Literal["ok"] = "ok"


class ServerConfig(ApiModel):
    sign_in_methods: list[Literal["email", "phone"]]
    phone_prefixes: list[str] = Field(
        description="A number that starts with none of these gets a code only if it has an account."
    )
    payment_methods: list[PaymentMethod]
    support_email: str | None
    terms_url: HttpUrl | None
    public_url: str | None = Field(description="The origin of shareable links, with no path.")
    minimum_app_version: str | None = Field(
        description="MAJOR.MINOR.PATCH. An older app shows only its update screen."
    )
