"""Reads the members of an uploaded ZIP archive (XLSX or KMZ) within their declared sizes."""

from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

MAX_UNPACKED_BYTES = 20_000_000


def read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    """Return at most `member.file_size` bytes. The caller checks that size against its limit."""
    # `zipfile` bounds the output of these two methods only.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise BadZipFile(f"compression method {member.compress_type} is not supported")
    with archive.open(member) as stream:
        return stream.read(member.file_size)
