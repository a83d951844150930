from typing import Annotated

from fastapi import Depends

from lampstand.auth.second_factors import check_recent_mfa
from lampstand.sync.transaction import AdminWrite
from lampstand.sync.write import RequestWrite


def require_recent_mfa(write: AdminWrite) -> RequestWrite:
    check_recent_mfa(write)
    return write


# The write of an action that an unlocked phone alone must not be enough for.
VerifiedAdminWrite = Annotated[RequestWrite, Depends(require_recent_mfa)]
