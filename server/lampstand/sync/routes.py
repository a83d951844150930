from typing import Annotated

from fastapi import APIRouter, Query

from lampstand.auth.access import MemberRead
from lampstand.sync import service
from lampstand.sync.schemas import SyncResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
def get_changes(context: MemberRead, since: Annotated[str, Query(max_length=100)] = "") -> SyncResponse:
    """Return every partition that changed after the cursor `since`, whole and filtered for the caller."""
    return service.build_sync_response(context, cursor=since)
