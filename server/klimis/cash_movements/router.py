from fastapi import APIRouter

router = APIRouter(tags=["cash_movements"])
