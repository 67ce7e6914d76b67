from fastapi import APIRouter

from app.reviews import models  # noqa: F401

router = APIRouter(tags=["reviews"])
