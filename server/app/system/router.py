from fastapi import APIRouter
from sqlmodel import select

from app.bookings.enums import PaymentMethod
from app.dependencies import RuntimeDep, TransactionDep
from app.system.schemas import Health, ServerConfig

router = APIRouter(tags=["system"])


@router.get("/health")
def check_health(transaction: TransactionDep) -> Health:
    transaction.session.exec(select(1))
    return Health()


@router.get("/config")
async def get_server_config(runtime: RuntimeDep) -> ServerConfig:
    config = ServerConfig(
        sign_in_methods=["email"],
        phone_prefixes=runtime.settings.list_phone_prefixes(),
        payment_methods=[PaymentMethod.CASH],
        support_email=runtime.settings.support_email,
        terms_url=runtime.settings.terms_url,
        public_url=runtime.settings.build_public_url(""),
        minimum_app_version=runtime.settings.minimum_app_version,
    )
    if runtime.integrations.sms_sender is not None:
        config.sign_in_methods.append("phone")
    if runtime.integrations.payment_provider is not None:
        config.payment_methods.insert(0, PaymentMethod.QR)
    return config
