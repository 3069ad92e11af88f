from fastapi import APIRouter

from klimis.business.models import Business
from klimis.business.schemas import BusinessRead, BusinessUpdate
from klimis.http.dependencies import Database
from klimis.pictures.models import PictureKind
from klimis.pictures.service import validate_picture_id
from klimis.roles import ADMIN_ONLY, ANY_ROLE

router = APIRouter(prefix="/business", tags=["business"])


@router.get("")
def get_business(database: Database) -> BusinessRead:
    with database.begin_read(ANY_ROLE) as context:
        return BusinessRead.model_validate(context.session.get_one(Business, context.business_id))


@router.patch("")
def update_business(body: BusinessUpdate, database: Database) -> BusinessRead:
    with database.begin_write(ADMIN_ONLY) as context:
        validate_picture_id(context, body.logo_id, kind=PictureKind.LOGO)
        validate_picture_id(context, body.qris_picture_id, kind=PictureKind.QRIS)
        business = context.session.get_one(Business, context.business_id)
        business.apply_changes(body.model_dump(exclude_unset=True))
        return BusinessRead.model_validate(business)
