from http import HTTPStatus

from flask import Response
from pydantic import BaseModel

from cartlight.schemas.problem import Problem

PROBLEM_MIMETYPE = "application/problem+json"


def build_json_response(model: BaseModel, status: HTTPStatus = HTTPStatus.OK) -> Response:
    # A phone's HTTP cache could otherwise repeat an outdated reply, and keep it after sign-out.
    headers = {"Cache-Control": "no-store"}
    return Response(model.model_dump_json(), status, headers, mimetype="application/json")


def build_problem_response(status: HTTPStatus, code: str, detail: str) -> Response:
    problem = Problem(status=status, title=status.phrase, code=code, detail=detail)
    response = build_json_response(problem, status)
    response.mimetype = PROBLEM_MIMETYPE
    return response


def build_empty_response() -> Response:
    return Response(status=HTTPStatus.NO_CONTENT)
