from http import HTTPStatus

from fastapi import Response

from klimis.schemas import ApiModel


class ModelResponse(Response):
    """A model as JSON, for the most frequent routes. They must also name a `response_model`.

    FastAPI validates a model that an endpoint returns once more, in another trip to a thread.
    """

    media_type = "application/json"

    def __init__(self, model: ApiModel, status_code: int = HTTPStatus.OK) -> None:
        super().__init__(model.model_dump_json(by_alias=True), status_code)
