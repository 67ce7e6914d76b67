from fastapi import APIRouter

from app.web import app_links, associations, unsubscription

router = APIRouter(include_in_schema=False)
router.include_router(app_links.router)
router.include_router(associations.router)
router.include_router(unsubscription.router)
