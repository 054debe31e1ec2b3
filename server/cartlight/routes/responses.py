from http import HTTPStatus

from flask import Response
from pydantic import BaseModel


def build_json_response(model: BaseModel, status: HTTPStatus = HTTPStatus.OK) -> Response:
    return Response(model.model_dump_json(), status, mimetype="application/json")
