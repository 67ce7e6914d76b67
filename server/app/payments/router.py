from fastapi import APIRouter

from app.ledger import models as ledger_models  # noqa: F401
from app.payments import models  # noqa: F401

router = APIRouter(tags=["payments"])
