import hashlib
from collections import defaultdict

from sqlalchemy import bindparam
from sqlmodel import col, select

from lampstand.absences import partitions as absences
from lampstand.assignments import partitions as assignments
from lampstand.auth.context import RequestContext
from lampstand.congregations import partitions as congregations
from lampstand.duties import partitions as duties
from lampstand.notices import partitions as notices
from lampstand.notifications import partitions as notifications
from lampstand.notifications.models import (
    BROADCAST_PARTITION_KEY,
    PERSONAL_KEY_PREFIX,
    get_personal_partition_key,
)
from lampstand.people import partitions as people
from lampstand.reports import partitions as reports
from lampstand.schedules import partitions as schedules
from lampstand.shifts import partitions as shifts
from lampstand.sync.models import PartitionVersion
from lampstand.sync.schemas import Collections, SyncResponse
from lampstand.sync.sources import PartitionSource
from lampstand.territories import partitions as territories

# Increment it when a record's fields change, so that every phone replaces its cache.
SCHEMA_VERSION = 1

SOURCES: list[PartitionSource] = [
    *absences.SOURCES,
    *assignments.SOURCES,
    *congregations.SOURCES,
    *notices.SOURCES,
    *notifications.SOURCES,
    *people.SOURCES,
    *reports.SOURCES,
    *schedules.SOURCES,
    # After the schedules, whose meetings decide which duties a publisher sees.
    *duties.SOURCES,
    *shifts.SOURCES,
    *territories.SOURCES,
]

CHANGED_KEYS_QUERY = select(PartitionVersion.key).where(
    PartitionVersion.congregation_id == bindparam("congregation_id"),
    PartitionVersion.version > bindparam("version"),
    # Other people's partitions are most of a large congregation's keys.
    ~col(PartitionVersion.key).startswith(PERSONAL_KEY_PREFIX)
    | (col(PartitionVersion.key) == bindparam("personal_key")),
)


def compute_scope(context: RequestContext) -> str:
    """Digest everything, apart from the data itself, that decides what the caller receives."""
    person = context.person
    factors = [SCHEMA_VERSION, context.congregation.epoch, context.current_month, person.id, person.role]
    return hashlib.sha256(" ".join(map(str, factors + sorted(person.rights))).encode()).hexdigest()[:24]


def parse_cursor(cursor: str, *, scope: str, current_version: int) -> int | None:
    """Return the version that `cursor` has reached, or None if the caller needs a full sync."""
    cursor_scope, _, version = cursor.partition(".")
    if cursor_scope != scope or not version.isdecimal() or int(version) > current_version:
        return None
    return int(version)


def list_changed_keys(context: RequestContext, *, after_version: int) -> set[str]:
    personal_key = get_personal_partition_key(context.person.id)
    parameters = {
        "congregation_id": context.congregation.id,
        "version": after_version,
        "personal_key": personal_key,
    }
    keys = context.database.connection().scalars(CHANGED_KEYS_QUERY, parameters).all()
    return {personal_key if key == BROADCAST_PARTITION_KEY else key for key in keys}


def load_partitions(context: RequestContext, *, after_version: int) -> dict[str, Collections]:
    keys_by_prefix = defaultdict(list)
    for key in sorted(list_changed_keys(context, after_version=after_version)):
        keys_by_prefix[key.partition(":")[0]].append(key)
    partitions: dict[str, Collections] = defaultdict(Collections)
    for source in SOURCES:
        visible_partitions = {}
        for key in keys_by_prefix[source.prefix]:
            suffix = key.partition(":")[2]
            if source.is_visible(context, suffix):
                visible_partitions[suffix] = partitions[key]
        if visible_partitions:
            source.load(context, visible_partitions)
    return partitions


def build_sync_response(context: RequestContext, *, cursor: str) -> SyncResponse:
    scope = compute_scope(context)
    version = context.congregation.version
    synced_version = parse_cursor(cursor, scope=scope, current_version=version)
    is_current = synced_version == version
    return SyncResponse(
        cursor=f"{scope}.{version}",
        congregation_version=version,
        is_full=synced_version is None,
        partitions={} if is_current else load_partitions(context, after_version=synced_version or 0),
    )
