from fastapi import APIRouter

from klimis.entries.registry import ENTRY_HANDLERS
from klimis.entries.review_router import router as review_router

router = APIRouter()

for handler in ENTRY_HANDLERS.values():
    router.include_router(handler.router)
router.include_router(review_router)
