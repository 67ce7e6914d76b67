from fastapi import APIRouter

from app.availability import models  # noqa: F401

router = APIRouter(tags=["availability"])
