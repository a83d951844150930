from fastapi import APIRouter

import lampstand.notifications.models  # noqa: F401

router = APIRouter(tags=["notifications"])
