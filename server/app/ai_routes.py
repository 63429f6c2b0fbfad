"""The routes that receive journal text. None of them may log a request or response body."""

from fastapi import APIRouter

ai_router = APIRouter()
