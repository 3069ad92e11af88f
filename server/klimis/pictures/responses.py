from fastapi import Response

from klimis.pictures.models import Picture

PICTURE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


def build_picture_response(picture: Picture) -> Response:
    return Response(picture.content, media_type=picture.media_type, headers=PICTURE_HEADERS)
