from fastapi import APIRouter

import lampstand.audit.models  # noqa: F401

router = APIRouter(tags=["audit"])
